import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { OUTLINE, RADIUS, SIZE, SPACE } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';

interface CardProps extends ViewProps {
    title?: string;
    /** Makes the title a button with a chevron. */
    link?: Pick<TappableProps, 'onPress' | 'testID'> & { label?: string };
    /** No padding, for rows that run from edge to edge. */
    flush?: boolean;
}

export function Card({ title, link, flush, style, children, ...rest }: CardProps): ReactNode {
    const styles = useStyles();
    const heading = (
        <AppText bold lowered size="label" role={link ? undefined : 'heading'}>
            {title}
        </AppText>
    );
    return (
        <View {...rest} style={[styles.card, style]}>
            {title !== undefined &&
                (link ? (
                    <Tappable label={title} {...link} style={styles.header}>
                        {heading}
                        <Icon name="chevron-forward" />
                    </Tappable>
                ) : (
                    <View style={styles.header}>{heading}</View>
                ))}
            <View style={!flush && styles.body}>{children}</View>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    card: {
        backgroundColor: colors.card,
        borderColor: colors.outline,
        borderWidth: OUTLINE.card,
        borderRadius: RADIUS.card,
        overflow: 'hidden',
    },
    header: {
        minHeight: SIZE.target,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        paddingHorizontal: SPACE.inset,
        paddingVertical: 6,
        borderBottomColor: colors.rule,
        borderBottomWidth: OUTLINE.control,
    },
    body: { padding: SPACE.inset, gap: SPACE.fields },
}));
