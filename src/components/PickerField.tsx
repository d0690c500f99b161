import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';

interface PickerFieldProps extends Omit<FieldFrameProps, 'children'> {
    shown: string;
    /** Shows `shown` as a placeholder. */
    empty?: boolean;
    picture?: ReactNode;
    icon?: IconName;
    onPress: () => void;
    testID?: string;
}

/** Looks like a field, and opens a picker. */
export function PickerField({
    shown,
    empty,
    picture,
    icon = 'chevron-down',
    onPress,
    testID,
    ...frame
}: PickerFieldProps): ReactNode {
    const styles = useFieldStyles();
    return (
        <FieldFrame {...frame}>
            <Tappable
                label={`${frame.label}, ${shown}`}
                onPress={onPress}
                testID={testID}
                style={[styles.box, Boolean(frame.error) && styles.faulty]}
            >
                {picture}
                <AppText size="label" quiet={empty} style={styles.value}>
                    {shown}
                </AppText>
                <Icon name={icon} />
            </Tappable>
        </FieldFrame>
    );
}
