import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { FONT_SIZES, OUTLINE, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';

export interface FieldFrameProps {
    label: string;
    /** For a label that holds the keeper's own words. */
    keepCase?: boolean;
    hint?: string;
    error?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

/** A bold label over any input, with its hint or error under it. */
export function FieldFrame({ label, keepCase, hint, error, style, children }: FieldFrameProps): ReactNode {
    const styles = useFieldStyles();
    return (
        <View style={[styles.frame, style]}>
            <AppText bold lowered={!keepCase}>
                {label}
            </AppText>
            {children}
            {error ? <FieldError message={error} /> : hint ? <AppText size="caption">{hint}</AppText> : null}
        </View>
    );
}

interface FieldErrorProps {
    message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactNode {
    const styles = useFieldStyles();
    const { colors } = useTheme();
    useAnnouncement(message);
    return (
        <Row gap={6} role="alert" style={styles.error}>
            <Icon name="alert-circle" size={18} color={colors.danger} />
            <AppText bold size="caption" color={colors.danger}>
                {message}
            </AppText>
        </Row>
    );
}

export const useFieldStyles = themedStyles(({ colors, fonts, isRtl }) => ({
    frame: { gap: 6 },
    box: {
        minHeight: SIZE.control,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.tight,
        paddingHorizontal: SPACE.fields,
        backgroundColor: colors.field,
        borderColor: colors.outline,
        borderWidth: OUTLINE.control,
        borderRadius: RADIUS.card,
    },
    focused: { borderColor: colors.link, backgroundColor: colors.card },
    faulty: { borderColor: colors.danger },
    input: {
        ...fonts.regular,
        flex: 1,
        minWidth: 0,
        minHeight: SIZE.target,
        padding: 0,
        fontSize: FONT_SIZES.label,
        color: colors.text,
        textAlign: isRtl ? 'right' : 'left',
        // The box shows the focus instead.
        outlineWidth: 0,
        outlineStyle: 'solid',
    },
    multiline: { minHeight: 96, paddingVertical: SPACE.fields, fontSize: FONT_SIZES.body, textAlignVertical: 'top' },
    value: { flex: 1, paddingVertical: 6 },
    error: { padding: 6, borderRadius: RADIUS.card, backgroundColor: colors.dangerWash },
}));
