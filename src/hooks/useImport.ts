import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { discardPickedFile, readPickedFile } from '@/services/device/filePicker';
import { planImport, type PlannedBird } from '@/services/diary/csvImport';
import type { Log, LogChoices, LogContext, LogReading } from '@/types/csv';
import type { PickedFile } from '@/types/files';
import { openLog } from '@/utils/csv/openLog';
import { readLog } from '@/utils/csv/readLog';
import { checkLogSize } from '@/utils/csv/refusal';

import { useBirds } from './useBirds';

export interface ImportPreview extends LogReading {
    birds: PlannedBird[];
}

/** A log can be large: it is never compared with an earlier one, and is let go with its screen. */
const LARGE = { gcTime: 0, structuralSharing: false };

function useLogContext(): LogContext {
    const { t, dateLocale } = useWords();
    return { t, dateLocale, today: useToday(), birds: useBirds() };
}

export function useLog(file: PickedFile): UseQueryResult<Log> {
    const context = useLogContext();
    return useQuery({
        ...LARGE,
        queryKey: ['log', file.uri],
        queryFn: async () => {
            try {
                checkLogSize(file.size);
                return openLog(await readPickedFile(file), file.name, context);
            } finally {
                discardPickedFile(file.uri);
            }
        },
    });
}

export function useImportPreview(file: PickedFile, log: Log, choices: LogChoices): UseQueryResult<ImportPreview> {
    const context = useLogContext();
    return useQuery({
        ...LARGE,
        queryKey: ['log', file.uri, choices],
        queryFn: async () => {
            const reading = readLog(log, choices, context);
            return { ...reading, birds: await planImport(reading.birds) };
        },
        placeholderData: keepPreviousData,
    });
}
