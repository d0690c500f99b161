import { useState, type ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { useWords } from '@/context/WordsContext';
import type { SkippedRow } from '@/types/csv';
import { describeSkip } from '@/utils/csv/logMessages';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 100;

interface SkippedCardProps {
    skipped: SkippedRow[];
}

export function SkippedCard({ skipped }: SkippedCardProps): ReactNode {
    const { t } = useWords();
    const [shown, setShown] = useState(FIRST_SHOWN);
    return (
        <Card title={t('import.skipped', { number: skipped.length })} testID="import-skipped">
            {skipped.slice(0, shown).map((row, index) => (
                <AppText key={index} size="caption">
                    {describeSkip(row, t)}
                </AppText>
            ))}
            {shown < skipped.length && (
                <Button small kind="plain" label={t('import.more')} onPress={() => setShown(shown + MORE_SHOWN)} />
            )}
        </Card>
    );
}
