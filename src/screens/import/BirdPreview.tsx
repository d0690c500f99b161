import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BirdAvatar } from '@/components/BirdAvatar';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useWords } from '@/context/WordsContext';
import type { PlannedBird } from '@/services/diary/csvImport';
import type { CsvRecord } from '@/types/csv';

/** The last record is shown too, so the span of the dates can be checked. */
const FIRST_SHOWN = 2;

interface BirdPreviewProps {
    bird: PlannedBird;
}

export function BirdPreview({ bird }: BirdPreviewProps): ReactNode {
    const { t, day, grams, list } = useWords();
    const { name, records, keptCount } = bird;

    const line = ({ date, weightTenths, condition, songLevel, foodTenths, note }: CsvRecord): ReactNode => {
        const details = [
            condition && t(`condition.${condition}`),
            songLevel && t(`song.${songLevel}`),
            foodTenths === null ? null : grams(foodTenths),
            note,
        ].flatMap((detail) => detail || []);
        return (
            <View key={date} accessible testID="import-record">
                <Row spread wraps>
                    <AppText>{day(date, 'full')}</AppText>
                    <AppText bold>{weightTenths === null ? t('common.notWeighed') : grams(weightTenths)}</AppText>
                </Row>
                {details.length > 0 && (
                    <AppText quiet size="caption" numberOfLines={1}>
                        {list(details)}
                    </AppText>
                )}
            </View>
        );
    };

    return (
        <Card testID="import-bird">
            <Row>
                <BirdAvatar bird={bird} size={44} />
                <View style={styles.words}>
                    <AppText bold size="label" role="heading">
                        {name}
                    </AppText>
                    <AppText size="caption">{t('import.fresh', { count: records.length })}</AppText>
                </View>
            </Row>
            {records.slice(0, FIRST_SHOWN).map(line)}
            {records.length > FIRST_SHOWN + 1 && <Icon name="ellipsis-horizontal" size={16} />}
            {records.length > FIRST_SHOWN && records.slice(-1).map(line)}
            {keptCount > 0 && (
                <AppText quiet size="caption">
                    {t('import.kept', { number: keptCount })}
                </AppText>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
