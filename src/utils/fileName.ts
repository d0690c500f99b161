import type { OutgoingFile } from '@/types/files';

/** What some file system, address or mail program refuses or reads as more than a name. */
const UNSAFE = /[\s\u0000-\u001f\u007f"#%&*./:;<>?[\\\]^`{|}~\u200e\u200f\u202a-\u202e\u2066-\u2069-]+/g;

export function fileNameOf({ title, kind }: OutgoingFile): string {
    return `${title.replace(UNSAFE, '-').replace(/^-|-$/g, '') || 'Plumeko'}.${kind}`;
}
