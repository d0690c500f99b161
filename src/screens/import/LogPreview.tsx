import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Loaded } from '@/components/States';
import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import { useChooseBird } from '@/hooks/useBirds';
import { useImportPreview, type ImportPreview } from '@/hooks/useImport';
import { useSingleRun } from '@/hooks/useSingleRun';
import { storeImport } from '@/services/diary/csvImport';
import type { ImportedBird, Log, LogChoices } from '@/types/csv';
import type { PickedFile } from '@/types/files';
import type { Translate } from '@/types/words';
import { describeRefusal } from '@/utils/csv/logMessages';

import { BirdPreview } from './BirdPreview';
import { BirdTargets } from './BirdTargets';
import { ColumnsCard } from './ColumnsCard';
import { LogQuestions } from './LogQuestions';
import { SkippedCard } from './SkippedCard';

/** What stands in the way, where no field shows it. */
function obstacleOf({ open, sources }: ImportPreview, t: Translate): string | null {
    if (open === 'columns') return t('import.ask.columns');
    if (open === 'size') return describeRefusal({ reason: open, row: 0 }, t);
    return open || sources.length ? null : t('import.refused.noRecords');
}

interface LogPreviewProps {
    file: PickedFile;
    log: Log;
}

export function LogPreview({ file, log }: LogPreviewProps): ReactNode {
    const { t } = useWords();
    const { toast } = useMessages();
    const navigation = useNavigation();
    const chooseBird = useChooseBird();
    const [choices, setChoices] = useState<LogChoices>({});
    const query = useImportPreview(file, log, choices);
    const choose = (changes: LogChoices): void => setChoices({ ...choices, ...changes });

    const store = useSingleRun(async (birds: ImportedBird[]) => {
        const { recordCount, birdIds } = await storeImport(birds);
        toast(t('import.done', { count: recordCount }));
        // A long import may end after the keeper has gone elsewhere.
        if (!navigation.isFocused()) return;
        if (birdIds[0]) chooseBird(birdIds[0]);
        navigation.navigate('Tabs', { screen: 'Diary' }, { pop: true });
    }, t('failure.notSaved'));

    const content = (preview: ImportPreview): ReactNode => {
        const obstacle = obstacleOf(preview, t);
        const isReady =
            !preview.open && !query.isPlaceholderData && preview.birds.some(({ records }) => records.length);
        return (
            <>
                {obstacle !== null && <Notice tone="caution" text={obstacle} />}
                {preview.open !== 'columns' && preview.open !== 'size' && (
                    <LogQuestions reading={preview} choices={choices} onChoose={choose} />
                )}
                <BirdTargets sources={preview.sources} choices={choices} onChoose={choose} />
                {preview.birds.map((bird) => (
                    <BirdPreview key={bird.birdId ?? bird.name} bird={bird} />
                ))}
                {preview.skipped.length > 0 && <SkippedCard skipped={preview.skipped} />}
                <ColumnsCard columns={log.columns} roles={preview.roles} onChange={(roles) => choose({ roles })} />
                <Button
                    icon="download-outline"
                    label={t('import.run')}
                    busy={store.running}
                    disabled={!isReady}
                    onPress={() => void store.run(preview.birds)}
                    testID="import-run"
                />
            </>
        );
    };
    return <Loaded query={query}>{content}</Loaded>;
}
