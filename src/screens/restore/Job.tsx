import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { EmptyState, ErrorState } from '@/components/States';
import { useWords } from '@/context/WordsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { PickFileProps } from '@/hooks/usePickFile';
import { BackupRefusal } from '@/services/backup/format';
import type { Watcher } from '@/services/backup/progress';

import { Progress } from './Progress';

type Stage<Result> = { share: number } | { result: Result } | { error: unknown };

interface JobProps<Result> {
    work: (watcher: Watcher) => Promise<Result>;
    failureTitle: string;
    /** Offered where the file is at fault, so that trying again would not help. */
    pickFileProps?: PickFileProps;
    children: (result: Result, runAgain: () => void) => ReactNode;
}

/** Runs long work while it is on screen, showing its progress, then its failure or result. Leaving calls it off. */
export function Job<Result>({ work, failureTitle, pickFileProps, children }: JobProps<Result>): ReactNode {
    const { t } = useWords();
    const [stage, setStage] = useState<Stage<Result>>({ share: 0 });
    const [attempt, setAttempt] = useState(0);
    const start = useEffectEvent(work);
    useEffect(() => {
        const controller = new AbortController();
        start({ signal: controller.signal, onProgress: (share) => setStage({ share }) }).then(
            (result) => setStage({ result }),
            (error: unknown) => controller.signal.aborted || setStage({ error }),
        );
        return () => controller.abort();
    }, [attempt]);
    useAnnouncement('error' in stage ? failureTitle : undefined);

    const runAgain = (): void => {
        setStage({ share: 0 });
        setAttempt(attempt + 1);
    };
    if ('share' in stage) return <Progress share={stage.share} />;
    if ('result' in stage) return children(stage.result, runAgain);
    const { error } = stage;
    if (!(error instanceof BackupRefusal)) return <ErrorState title={failureTitle} error={error} onRetry={runAgain} />;
    return (
        <EmptyState
            troubled
            title={failureTitle}
            message={t(`restore.refused.${error.reason}`)}
            testID="backup-refused"
        >
            {pickFileProps && <Button label={t('common.pickAnother')} {...pickFileProps} testID="restore-another" />}
        </EmptyState>
    );
}
