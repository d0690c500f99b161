import type { ReactNode } from 'react';

import { BirdAvatar } from '@/components/BirdAvatar';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { VerdictBadge } from '@/components/VerdictBadge';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { describeAdvice, describeReason } from '@/utils/verdictWords';

import type { FlockMember } from './useFlockRound';

interface FlockRowProps {
    member: FlockMember;
    current: boolean;
    skipped: boolean;
    last: boolean;
    onPress: () => void;
}

export function FlockRow({
    member: { bird, todayTenths, previous, verdict },
    current,
    skipped,
    ...rest
}: FlockRowProps): ReactNode {
    const words = useWords();
    const { colors } = useTheme();
    const change = todayTenths && previous ? ` · ${words.signedGrams(todayTenths - previous.tenths)}` : '';
    const status = todayTenths
        ? words.grams(todayTenths) + change
        : words.t(skipped ? 'flock.skipped' : 'common.notWeighed');
    const reasons = verdict?.reasons.map((reason) => describeReason(reason, bird, words)) ?? [];
    return (
        <ListRow
            {...rest}
            label={verdict ? `${bird.name}: ${describeAdvice(verdict, words)}` : bird.name}
            detail={[status, ...reasons].join('\n')}
            picture={<BirdAvatar bird={bird} size={40} />}
            trailing={
                verdict ? (
                    <VerdictBadge level={verdict.level} />
                ) : (
                    <Icon
                        name={todayTenths ? 'checkmark-circle' : 'ellipse-outline'}
                        size={28}
                        color={todayTenths ? colors.link : colors.quiet}
                    />
                )
            }
            style={current && { backgroundColor: colors.field }}
            testID="flock-row"
        />
    );
}
