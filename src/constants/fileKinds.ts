/** Keyed by the file name's ending. */
export const FILE_KINDS = {
    csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
    pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    tar: { mimeType: 'application/x-tar', UTI: 'public.tar-archive' },
} as const;
