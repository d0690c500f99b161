import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { SIZE } from '@/constants/layout';
import { feel } from '@/services/device/haptics';

export interface TappableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
    /** What a screen reader calls it. */
    label: string;
    onPress: () => void;
    /** Off where the control shows its own pressed state. */
    dims?: boolean;
    style?: StyleProp<ViewStyle>;
    children: ReactNode | ((pressed: boolean) => ReactNode);
}

/** The one pressable: a role, a name, a thumb-sized target, a pressed state and a haptic. */
export function Tappable({
    label,
    onPress,
    role = 'button',
    dims = true,
    style,
    children,
    ...rest
}: TappableProps): ReactNode {
    const press = (): void => {
        feel('tap');
        onPress();
    };
    // In a browser only buttons answer to the space bar by themselves.
    const spaceBar = Platform.OS === 'web' &&
        role !== 'button' && {
            onKeyDown: (event: { nativeEvent: { key: string }; preventDefault: () => void }): void => {
                if (event.nativeEvent.key !== ' ' || rest.disabled) return;
                event.preventDefault();
                press();
            },
        };
    return (
        <Pressable
            {...rest}
            {...spaceBar}
            role={role}
            aria-label={label}
            onPress={press}
            style={({ pressed }) => [styles.target, style, dims && (pressed || rest.disabled) && styles.dimmed]}
        >
            {({ pressed }) => (typeof children === 'function' ? children(pressed) : children)}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    target: { minWidth: SIZE.target, minHeight: SIZE.target },
    dimmed: { opacity: 0.5 },
});
