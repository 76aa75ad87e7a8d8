// Downloads go to one folder of the app's cache, and from there to the system's viewer or share sheet.

import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { type Download, FILE_TYPES, type FileFormat } from "./fileTypes";

function downloads(): Directory {
    return new Directory(Paths.cache, "downloads");
}

export async function shareExport(
    fileName: string,
    format: FileFormat,
    download: Download,
): Promise<void> {
    const bytes = new Uint8Array(await download());
    const file = new File(downloads(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    await shareAsync(file.uri, { ...FILE_TYPES[format], dialogTitle: fileName });
}

export function openPdf(fileName: string, download: Download): Promise<void> {
    return shareExport(fileName, "pdf", download);
}

export function eraseDownloads(): void {
    const folder = downloads();
    if (folder.exists) folder.delete();
}
