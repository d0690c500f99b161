import { runInBatches } from '@/services/database/batch';
import { read, write } from '@/services/database/connection';
import { erasePhotoFile } from '@/services/device/photoFolder';
import { thumbnailOf } from '@/utils/photoNames';

/** Call it before writing photo files: if no row ever comes to hold one, the next launch erases it. */
export function announceFiles(files: string[]): Promise<void> {
    return write((db) =>
        runInBatches(
            db,
            files.map((file) => [file, 0]),
            (values) => `REPLACE INTO loose_files VALUES ${values}`,
        ),
    );
}

async function eraseLoose(condition: string): Promise<void> {
    try {
        await read(async (db) => {
            const loose = await db.getAllAsync<{ file: string }>(
                `SELECT file FROM loose_files AS loose WHERE ${condition}
                 AND NOT EXISTS (SELECT 1 FROM photos WHERE photos.file = loose.file)
                 AND NOT EXISTS (SELECT 1 FROM birds WHERE avatar_file = loose.file)
                 AND NOT EXISTS (SELECT 1 FROM drafts WHERE instr(form, loose.file))`,
            );
            for (const { file } of loose) await Promise.all([file, thumbnailOf(file)].map(erasePhotoFile));
            await runInBatches(
                db,
                loose.map(({ file }) => [file]),
                (values) => `DELETE FROM loose_files WHERE file IN (VALUES ${values})`,
            );
        });
    } catch {
        // The keeper's change is stored. The files stay listed, and the next launch tries again.
    }
}

/** Erases the files of photos and avatars whose rows were deleted. */
export function eraseDiscardedFiles(): Promise<void> {
    return eraseLoose('discarded');
}

/** Also erases announced files that nothing took, so it is safe only while no form or restore is under way. */
export function eraseAllLooseFiles(): Promise<void> {
    return eraseLoose('true');
}
