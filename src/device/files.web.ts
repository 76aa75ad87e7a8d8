// Downloads need the session's token, so they are fetched first and then shown from memory.

import { type Download, FILE_TYPES, type FileFormat } from "./fileTypes";

const addresses: string[] = [];
const viewers: Window[] = [];

function addressOf(bytes: ArrayBuffer, fileName: string, format: FileFormat): string {
    const address = URL.createObjectURL(
        new File([bytes], fileName, { type: FILE_TYPES[format].mimeType }),
    );
    addresses.push(address);
    return address;
}

function save(address: string, fileName: string): void {
    Object.assign(document.createElement("a"), { href: address, download: fileName }).click();
}

export async function shareExport(
    fileName: string,
    format: FileFormat,
    download: Download,
): Promise<void> {
    save(addressOf(await download(), fileName, format), fileName);
}

export async function openPdf(fileName: string, download: Download): Promise<void> {
    // Browsers allow a new tab only during the click itself.
    const viewer = window.open();
    try {
        const address = addressOf(await download(), fileName, "pdf");
        if (!viewer) return save(address, fileName);
        viewers.push(viewer);
        viewer.location.replace(address);
    } catch (error) {
        viewer?.close();
        throw error;
    }
}

export function eraseDownloads(): void {
    for (const viewer of viewers.splice(0)) viewer.close();
    for (const address of addresses.splice(0)) URL.revokeObjectURL(address);
}
