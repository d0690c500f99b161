import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Row';
import { RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';

import type { Mark } from './marks';

interface MarkTagProps {
    mark: Mark;
    count?: number;
}

export function MarkTag({ mark, count }: MarkTagProps): ReactNode {
    const styles = useStyles();
    const { colors } = useTheme();
    const { t } = useWords();
    const label = t(mark.label);
    return (
        <Row gap={4} style={[styles.tag, { backgroundColor: colors[mark.fill] }]}>
            <Icon name={mark.icon} size={15} color={colors[mark.ink]} />
            <AppText lowered size="caption" color={colors[mark.ink]}>
                {count === undefined ? label : t('history.fact', { label, value: count })}
            </AppText>
        </Row>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    tag: {
        maxWidth: '100%',
        paddingHorizontal: 7,
        paddingVertical: 1,
        borderColor: colors.outline,
        borderWidth: 1.5,
        borderRadius: RADIUS.button,
    },
}));
