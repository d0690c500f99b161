import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { themedStyles } from '@/context/ThemeContext';

import { Directed } from './Directed';

interface ScrimProps {
    label: string;
    variant: 'dialog' | 'sheet';
    onDismiss: () => void;
    children: ReactNode;
}

/** Dims the app behind a sheet or dialog. A tap outside, Escape or Android's back button dismisses it. */
export function Scrim({ label, variant, onDismiss, children }: ScrimProps): ReactNode {
    const styles = useStyles();
    const content = (
        <Directed>
            <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
            <KeyboardAvoidingView behavior="padding" style={[styles.container, styles[variant]]}>
                {children}
            </KeyboardAvoidingView>
        </Directed>
    );
    // iOS presents one view controller at a time. A Modal over a sheet or picker stays invisible and blocks all touches.
    if (variant === 'dialog' && Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
            {content}
        </Modal>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    container: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
    dialog: { justifyContent: 'center' },
    sheet: { justifyContent: 'flex-end' },
}));
