import type { Bird, EntryWithPhotos, Instant } from '@/types/diary';
import type { Settings } from '@/types/settings';
import { thumbnailOf } from '@/utils/photoNames';

// docs/backup.md describes the format. Raise the version with any change that an earlier release could not read.
export const STAMP = { format: 'plumeko-backup', version: 1 } as const;

export const PATHS = {
    stamp: 'plumeko.json',
    diary: 'diary.json',
    entries: 'entries/',
    photos: 'photos/',
    end: 'end.json',
} as const;

export const ENTRIES_PER_PAGE = 200;

export const LIMITS = { fileBytes: 2 ** 40, memberBytes: 8 * 2 ** 20, birds: 2000, entries: 2_000_000 } as const;

export type BackedUpSettings = Omit<Settings, 'lastBackupAt'>;

export interface BackupHead {
    createdAt: Instant;
    entryCount: number;
    settings: BackedUpSettings;
    birds: Bird[];
}

export class BackupRefusal extends Error {
    constructor(readonly reason: 'foreign' | 'cutOff' | 'damaged' | 'newer' | 'tooLarge') {
        super(reason);
    }
}

export function refuseUnless(sound: unknown, reason: BackupRefusal['reason'] = 'damaged'): asserts sound {
    if (!sound) throw new BackupRefusal(reason);
}

export const avatarFilesOf = (birds: Bird[]): string[] => birds.flatMap((bird) => bird.avatarFile ?? []);

export const photoFilesOf = (entries: EntryWithPhotos[]): string[] =>
    entries.flatMap((entry) => entry.photos.map((photo) => photo.file));

export const withThumbnails = (files: string[]): string[] => files.flatMap((file) => [file, thumbnailOf(file)]);
