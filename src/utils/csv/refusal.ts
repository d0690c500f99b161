import { LOG_LIMITS } from '@/constants/csv';

/** The file as a whole cannot be imported. */
export class LogRefusal extends Error {
    constructor(
        readonly reason: 'size' | 'encoding' | 'quote' | 'tables' | 'noRecords',
        readonly row: number = 0,
    ) {
        super(reason);
    }
}

/** Call it before reading a file into memory. */
export function checkLogSize(bytes: number): void {
    if (bytes > LOG_LIMITS.bytes) throw new LogRefusal('size');
}
