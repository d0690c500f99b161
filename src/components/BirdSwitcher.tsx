import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Bird } from '@/types/diary';

import { BirdAvatar } from './BirdAvatar';
import { BirdSheet } from './BirdSheet';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const DISC = 60;
const FAN = 9;

interface BirdSwitcherProps {
    bird: Bird;
}

/** The chosen bird on a stack of discs. A tap lists the others. */
export function BirdSwitcher({ bird }: BirdSwitcherProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t } = useWords();
    const [open, setOpen] = useState(false);
    return (
        <>
            <Tappable
                label={t('birds.switch', { name: bird.name })}
                onPress={() => setOpen(true)}
                style={styles.stack}
                testID="bird-switcher"
            >
                <View style={[styles.disc, { start: 2 * FAN, backgroundColor: colors.accent }]} />
                <View style={[styles.disc, { start: FAN, backgroundColor: colors.good }]} />
                <BirdAvatar bird={bird} size={DISC} />
                <View style={styles.badge}>
                    <Icon name="chevron-down" size={14} />
                </View>
            </Tappable>
            {open && <BirdSheet chosenId={bird.id} onClose={() => setOpen(false)} />}
        </>
    );
}

const useStyles = themedStyles(({ colors }) => {
    const disc = {
        position: 'absolute',
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: DISC / 2,
    } as const;
    return {
        stack: { width: DISC + 2 * FAN },
        disc: { ...disc, width: DISC, height: DISC },
        badge: {
            ...disc,
            bottom: -2,
            start: DISC - 20,
            width: 22,
            height: 22,
            alignItems: 'center',
            justifyContent: 'center',
            backgroundColor: colors.card,
        },
    };
});
