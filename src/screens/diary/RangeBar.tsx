import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Tenths, TenthsRange } from '@/types/diary';

const MARKER = 20;

interface RangeBarProps {
    band: TenthsRange;
    tenths: Tenths | undefined;
}

/** The species' range fills the middle half of a capsule, and a disc marks the bird. */
export function RangeBar({ band, tenths }: RangeBarProps): ReactNode {
    const styles = useStyles();
    const { t } = useWords();
    const percentAlong = (weight: Tenths): number =>
        Math.min(97, Math.max(3, 25 + (50 * (weight - band.min)) / (band.max - band.min)));
    return (
        <View accessible style={styles.stack} testID="diary-range">
            <Row spread wraps>
                <AppText bold lowered size="caption">
                    {t('common.idealRange')}
                </AppText>
                <AppText size="caption">{t('units.gramRange', { min: band.min / 10, max: band.max / 10 })}</AppText>
            </Row>
            <View style={styles.capsule}>
                <View style={styles.band} />
                {tenths !== undefined && <View style={[styles.marker, { start: `${percentAlong(tenths)}%` }]} />}
            </View>
            <AppText quiet size="tiny">
                {t('common.rangeCaveat')}
            </AppText>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => {
    const outlined = { borderColor: colors.outline, borderWidth: OUTLINE.control, borderRadius: RADIUS.round };
    return {
        stack: { gap: 5 },
        capsule: { ...outlined, height: 14, justifyContent: 'center', backgroundColor: colors.field },
        band: {
            ...outlined,
            position: 'absolute',
            start: '25%',
            width: '50%',
            height: 14,
            backgroundColor: colors.good,
        },
        marker: {
            ...outlined,
            position: 'absolute',
            width: MARKER,
            height: MARKER,
            marginStart: -MARKER / 2,
            backgroundColor: colors.card,
        },
    };
});
