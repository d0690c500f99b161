import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { useWords } from '@/context/WordsContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRecordCount } from '@/hooks/useExportRange';
import { useSingleRun } from '@/hooks/useSingleRun';
import { shareCsv } from '@/services/diary/csvExport';
import type { Bird, DayRange } from '@/types/diary';

interface ExportActionsProps {
    bird: Bird;
    range: DayRange;
}

export function ExportActions({ bird, range }: ExportActionsProps): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    const count = useRecordCount(bird.id, range).data;
    const share = useSingleRun(() => shareCsv(bird, range));
    const isBackwards = range.to < range.from;
    const notice = count === 0 && !isBackwards ? t('export.empty') : undefined;
    useAnnouncement(notice);
    return (
        <Card title={count === undefined ? t('common.export') : t('common.records', { count })}>
            {notice ? (
                <Notice text={notice} testID="export-empty" />
            ) : (
                <AppText quiet size="caption">
                    {t('export.hint')}
                </AppText>
            )}
            <Button
                icon="share-outline"
                label={t('export.run')}
                busy={share.running}
                disabled={isBackwards}
                onPress={() => void share.run()}
                testID="export-run"
            />
            <Button
                kind="plain"
                icon="medkit-outline"
                label={t('summary.title')}
                disabled={isBackwards}
                onPress={() => navigation.navigate('VetSummary', { birdId: bird.id, ...range })}
                testID="export-summary"
            />
        </Card>
    );
}
