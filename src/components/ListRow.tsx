import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { SPACE } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

export interface ListRowProps extends Omit<TappableProps, 'children'> {
    detail?: string;
    /** What the row is set to, shown at its end. */
    setTo?: string;
    icon?: IconName;
    picture?: ReactNode;
    /** Left out, it is a chevron. */
    trailing?: ReactNode;
    /** Makes the row one choice among several, ticked when true. */
    chosen?: boolean;
    destructive?: boolean;
    busy?: boolean;
    /** The last row of a card needs no rule under it. */
    last?: boolean;
}

/** A ruled row, for a flush Card or a Sheet. */
export function ListRow({
    label,
    detail,
    setTo,
    icon,
    picture,
    trailing,
    chosen,
    destructive,
    busy,
    last,
    style,
    ...rest
}: ListRowProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const color = destructive ? colors.danger : colors.text;
    const isChoice = chosen !== undefined;
    const defaultTrailing = isChoice ? (
        chosen && <Icon name="checkmark-circle" size={26} color={colors.link} />
    ) : (
        <Icon name="chevron-forward" size={20} color={colors.quiet} />
    );
    return (
        <Tappable
            {...(isChoice && { role: 'radio', 'aria-checked': chosen })}
            {...rest}
            aria-busy={busy}
            label={[label, detail, setTo].filter(Boolean).join(', ')}
            style={[styles.row, !last && styles.ruled, style]}
        >
            {picture}
            {icon && <Icon name={icon} color={color} />}
            <View style={styles.words}>
                <AppText bold color={color}>
                    {label}
                </AppText>
                {detail ? (
                    <AppText quiet size="caption">
                        {detail}
                    </AppText>
                ) : null}
            </View>
            {setTo !== undefined && <AppText style={styles.setTo}>{setTo}</AppText>}
            {busy && <ActivityIndicator aria-hidden color={colors.quiet} />}
            {trailing === undefined ? defaultTrailing : trailing}
        </Tappable>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    row: {
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        gap: SPACE.fields,
        paddingHorizontal: SPACE.inset,
        paddingVertical: SPACE.tight,
    },
    ruled: { borderBottomColor: colors.rule, borderBottomWidth: 1 },
    words: { flex: 1 },
    setTo: { maxWidth: '45%' },
}));
