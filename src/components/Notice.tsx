import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE, RADIUS, SPACE } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

interface NoticeProps {
    text: string;
    tone?: 'info' | 'caution' | 'danger';
    icon?: IconName;
    testID?: string;
    /** A button or more detail, under the text. */
    children?: ReactNode;
}

/** A banner within the page. Each tone has its own icon, so none rests on colour. */
export function Notice({ text, tone = 'info', icon, testID, children }: NoticeProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const look = {
        info: { icon: 'information-circle-outline', ink: colors.text, wash: colors.field },
        caution: { icon: 'alert-circle-outline', ink: colors.caution, wash: colors.cautionWash },
        danger: { icon: 'warning', ink: colors.danger, wash: colors.dangerWash },
    } as const;
    return (
        <View
            testID={testID}
            role={tone === 'info' ? undefined : 'alert'}
            style={[styles.notice, { backgroundColor: look[tone].wash }]}
        >
            <Row>
                <Icon name={icon ?? look[tone].icon} color={look[tone].ink} />
                <AppText size="caption">{text}</AppText>
            </Row>
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    notice: {
        gap: SPACE.tight,
        padding: SPACE.fields,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.card,
    },
}));
