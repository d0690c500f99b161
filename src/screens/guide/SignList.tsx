import type { ReactNode } from 'react';

import { Icon } from '@/components/Icon';
import { MILD_SIGNS, URGENT_SIGNS } from '@/constants/health';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';

import { Term } from './Term';

interface SignListProps {
    urgent?: boolean;
}

/** The diary's own signs, so that the guide and the warnings cannot disagree. */
export function SignList({ urgent }: SignListProps): ReactNode {
    const { colors } = useTheme();
    const { t } = useWords();
    const icon = urgent ? (
        <Icon name="warning" color={colors.danger} />
    ) : (
        <Icon name="alert-circle-outline" color={colors.caution} />
    );
    return (urgent ? URGENT_SIGNS : MILD_SIGNS).map((sign) => (
        <Term key={sign} picture={icon} name={t(`signs.${sign}.name`)} hint={t(`signs.${sign}.hint`)} />
    ));
}
