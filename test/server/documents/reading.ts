import { extractText } from "unpdf";

export async function documentsOf(owner, query = "") {
    return (await owner.get(`/documents?${query}`)).body.items;
}

/** The text of each page, on one line. */
export async function pagesOf(pdf) {
    const { text } = await extractText(new Uint8Array(pdf));
    return text.map((page) => page.replace(/\s+/g, " "));
}

export async function download(owner, document) {
    return (await owner.get(`/documents/${document.id}/file`)).raw;
}

/** The text of the owner's newest document with this title. */
export async function textOf(owner, title) {
    const document = (await documentsOf(owner)).find((each) => each.title === title);
    return (await pagesOf(await download(owner, document))).join(" ");
}
