import type { ReactNode } from 'react';

import { CONDITIONS, SONG_LEVELS } from '@/constants/health';
import { CONDITION_ICONS, SONG_ICONS } from '@/constants/healthIcons';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { Condition, SongLevel } from '@/types/diary';

import { ChoiceChips, type Choosing } from './ChoiceChips';

export function ConditionChips({ value, onChange }: Choosing<Condition>): ReactNode {
    const { t } = useWords();
    const { colors } = useTheme();
    const choices = CONDITIONS.map((condition) => ({
        value: condition,
        label: t(`condition.${condition}`),
        icon: CONDITION_ICONS[condition],
        statusFill: colors[condition],
    }));
    return (
        <ChoiceChips
            label={t('common.condition')}
            choices={choices}
            value={value}
            onChange={onChange}
            testIDPrefix="condition"
        />
    );
}

export function SongChips({ value, onChange }: Choosing<SongLevel>): ReactNode {
    const { t } = useWords();
    const choices = SONG_LEVELS.map((level) => ({ value: level, label: t(`song.${level}`), icon: SONG_ICONS[level] }));
    return (
        <ChoiceChips label={t('common.song')} choices={choices} value={value} onChange={onChange} testIDPrefix="song" />
    );
}
