import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View, type ViewStyle } from 'react-native';

import { themedStyles } from '@/context/ThemeContext';

import { Directed } from './Directed';

interface ScrimProps {
    label: string;
    place: ViewStyle['justifyContent'];
    onDismiss: () => void;
    children: ReactNode;
}

/** Dims the app behind a sheet or dialog. A tap outside, Escape or Android's back button dismisses it. */
export function Scrim({ label, place, onDismiss, children }: ScrimProps): ReactNode {
    const styles = useStyles();
    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onDismiss}>
            <Directed>
                <View style={styles.scrim} onStartShouldSetResponder={() => true} onResponderRelease={onDismiss} />
                <KeyboardAvoidingView behavior="padding" style={[styles.stage, { justifyContent: place }]}>
                    {children}
                </KeyboardAvoidingView>
            </Directed>
        </Modal>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    stage: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
}));
