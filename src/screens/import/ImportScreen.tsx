import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen, ScreenScroll } from '@/components/Screen';
import { EmptyState, LoadingState } from '@/components/States';
import { useWords } from '@/context/WordsContext';
import { useLog } from '@/hooks/useImport';
import { usePickFile } from '@/hooks/usePickFile';
import type { StackProps } from '@/types/routes';
import { describeRefusal } from '@/utils/csv/logMessages';
import { LogRefusal } from '@/utils/csv/refusal';
import { describeFailure } from '@/utils/failure';

import { LogPreview } from './LogPreview';

export function ImportScreen({ route }: StackProps<'Import'>): ReactNode {
    const { t } = useWords();
    const { file } = route.params;
    const { data: log, error } = useLog(file);
    const pickFileProps = usePickFile('Import');
    return (
        <Screen inner title={t('import.run')} subtitle={file.name} testID="import-screen">
            <ScreenScroll form>
                {error ? (
                    <EmptyState
                        troubled
                        title={t('failure.title')}
                        message={error instanceof LogRefusal ? describeRefusal(error, t) : describeFailure(error, t)}
                        testID="import-refused"
                    >
                        <Button label={t('common.pickAnother')} {...pickFileProps} testID="import-another" />
                    </EmptyState>
                ) : log ? (
                    <LogPreview key={file.uri} file={file} log={log} />
                ) : (
                    <LoadingState />
                )}
            </ScreenScroll>
        </Screen>
    );
}
