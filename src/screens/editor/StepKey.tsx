import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/Icon';
import { Raised } from '@/components/Raised';
import { SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';

const HOLD_MS = 350;
const REPEAT_MS = 80;

interface StepKeyProps {
    icon: 'add' | 'remove';
    label: string;
    onStep: () => void;
    testID: string;
}

/** Steps once on a tap, and again and again while held. */
export function StepKey({ icon, onStep, ...rest }: StepKeyProps): ReactNode {
    const { colors } = useTheme();
    const [held, setHeld] = useState(false);
    const repeat = useEffectEvent(onStep);
    useEffect(() => {
        if (!held) return;
        const timer = setInterval(() => repeat(), REPEAT_MS);
        return () => clearInterval(timer);
    }, [held]);

    const hold = (): void => {
        onStep();
        setHeld(true);
    };
    return (
        <Raised
            {...rest}
            onPress={onStep}
            delayLongPress={HOLD_MS}
            onLongPress={hold}
            onPressOut={() => setHeld(false)}
            fill={colors.accent}
            faceStyle={styles.key}
        >
            <Icon name={icon} size={28} color={colors.onAccent} />
        </Raised>
    );
}

const styles = StyleSheet.create({ key: { width: SIZE.control, height: SIZE.control } });
