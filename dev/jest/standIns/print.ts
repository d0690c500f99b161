import { cacheFile } from './files';

/** Jest renders no PDF: the file holds the page's HTML, for a test to read. */
export const printToFileAsync = jest.fn(async ({ html }: { html: string }) => ({
    uri: cacheFile('printed.pdf', html),
    numberOfPages: 1,
}));
