import { FILE_KINDS } from '@/constants/fileKinds';
import type { FileFiller, OutgoingFile } from '@/types/files';
import { fileNameOf } from '@/utils/fileName';

/** Long enough for the browser to have taken the download over. */
const KEPT_MS = 60_000;

/** A browser downloads the file. Each piece becomes a Blob at once, which the browser may keep on disk. */
export async function shareFile(outgoing: OutgoingFile, fill: FileFiller): Promise<void> {
    const pieces: Blob[] = [];
    await fill((bytes) => void pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob(pieces, { type: FILE_KINDS[outgoing.kind].mimeType }));
    link.download = fileNameOf(outgoing);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEPT_MS);
}
