import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Raised } from '@/components/Raised';
import { RADIUS, SIZE, SPACE } from '@/constants/layout';
import { THEME_COLORS, type ThemeColor } from '@/constants/theme';
import { useWords } from '@/context/WordsContext';
import { colorsOf } from '@/utils/theme';

const SWATCHES = THEME_COLORS.map((name) => ({ name, ...colorsOf(name, false) }));

interface SwatchesProps {
    value: ThemeColor;
    onChange: (value: ThemeColor) => void;
}

export function Swatches({ value, onChange }: SwatchesProps): ReactNode {
    const { t } = useWords();
    return (
        <View role="radiogroup" aria-label={t('settings.themeColor')} style={styles.grid}>
            {SWATCHES.map(({ name, accent, accentUnderside, onAccent }) => (
                <View key={name} style={styles.cell}>
                    <Raised
                        role="radio"
                        aria-checked={name === value}
                        label={t(`settings.colors.${name}`)}
                        onPress={() => onChange(name)}
                        sunk={name === value}
                        radius={RADIUS.round}
                        fill={accent}
                        underside={accentUnderside}
                        faceStyle={styles.disc}
                        testID={`theme-${name}`}
                    >
                        {name === value && <Icon name="checkmark-sharp" size={28} color={onAccent} />}
                    </Raised>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.tight },
    cell: { width: '25%', alignItems: 'center' },
    disc: { width: SIZE.control, height: SIZE.control },
});
