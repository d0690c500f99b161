import { useQuery } from '@tanstack/react-query';

import { photoAddress } from '@/services/device/photoFolder';

const KEPT_MS = 5000;

/** Undefined while it is looked up, null where the file is gone or unreadable. */
export function usePhotoAddress(file: string): string | null | undefined {
    const { data, isError } = useQuery({
        queryKey: ['photo', file],
        queryFn: () => photoAddress(file),
        gcTime: KEPT_MS,
    });
    return isError ? null : data;
}
