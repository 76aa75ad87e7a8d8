export const FILE_TYPES = {
    pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
    csv: { mimeType: "text/csv", UTI: "public.comma-separated-values-text" },
    ofx: { mimeType: "application/x-ofx", UTI: "public.data" },
};

export type FileFormat = keyof typeof FILE_TYPES;
export type Download = () => Promise<ArrayBuffer>;
