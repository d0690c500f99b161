import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OUTLINE, RADIUS, SIZE, SPACE } from '@/constants/layout';
import type { ToastAction } from '@/context/MessageContext';
import { themedStyles } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Button } from './Button';
import { Rise } from './Rise';

const SHOWN_MS = 4500;

interface ToastProps {
    text: string;
    action?: ToastAction;
    onGone: () => void;
}

export function Toast({ text, action, onGone }: ToastProps): ReactNode {
    const styles = useStyles();
    const { top } = useSafeAreaInsets();
    useAnnouncement(text);
    useEffect(() => {
        const timer = setTimeout(onGone, SHOWN_MS);
        return () => clearTimeout(timer);
    }, [onGone]);

    return (
        // Taps pass through a plain toast to the header under it.
        <View style={[styles.stage, action && styles.withAction, { top: top + SPACE.tight }]}>
            <Rise distance={-20} role="alert" style={styles.toast} testID="toast">
                <AppText style={styles.text}>{text}</AppText>
                {action && (
                    <Button
                        small
                        label={action.label}
                        onPress={() => {
                            onGone();
                            action.onPress();
                        }}
                    />
                )}
            </Rise>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    stage: { position: 'absolute', start: SPACE.inset, end: SPACE.inset, alignItems: 'center', pointerEvents: 'none' },
    withAction: { pointerEvents: 'box-none' },
    toast: {
        width: '100%',
        maxWidth: SIZE.form,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.fields,
        padding: SPACE.fields,
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.card,
    },
    text: { flex: 1 },
}));
