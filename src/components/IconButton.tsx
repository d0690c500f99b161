import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends Omit<TappableProps, 'children'> {
    icon: IconName;
    color?: string;
}

export function IconButton({ icon, color, style, ...rest }: IconButtonProps): ReactNode {
    return (
        <Tappable {...rest} style={[styles.centered, style]}>
            <Icon name={icon} size={26} color={color} />
        </Tappable>
    );
}

const styles = StyleSheet.create({ centered: { alignItems: 'center', justifyContent: 'center' } });
