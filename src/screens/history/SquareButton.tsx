import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Raised, type RaisedProps } from '@/components/Raised';
import { SIZE } from '@/constants/layout';

interface SquareButtonProps extends Pick<RaisedProps, 'label' | 'onPress' | 'testID'> {
    icon: IconName;
}

export function SquareButton({ icon, ...rest }: SquareButtonProps): ReactNode {
    return (
        <Raised {...rest} faceStyle={styles.square}>
            <Icon name={icon} size={24} />
        </Raised>
    );
}

const styles = StyleSheet.create({ square: { width: SIZE.control, height: SIZE.control - SIZE.ledge } });
