import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { CONDITIONS, SIGNS, SONG_LEVELS } from '@/constants/health';
import { CONDITION_ICONS, SONG_ICONS } from '@/constants/healthIcons';
import { useWords } from '@/context/WordsContext';
import { toggled } from '@/utils/toggled';

import { wantsAnySign } from './filter';
import type { FilterBarProps } from './FilterBar';

interface FilterSheetProps extends FilterBarProps {
    onClose: () => void;
}

export function FilterSheet({ filter, onFilter, onClose }: FilterSheetProps): ReactNode {
    const { t } = useWords();
    const { conditions, songLevels } = filter;
    const anySign = wantsAnySign(filter);
    const signs = anySign ? [] : filter.signs;
    return (
        <Sheet padded title={t('history.filters')} onClose={onClose}>
            <Group title={t('common.condition')}>
                {CONDITIONS.map((value) => (
                    <Chip
                        key={value}
                        icon={CONDITION_ICONS[value]}
                        label={t(`condition.${value}`)}
                        chosen={conditions.includes(value)}
                        onPress={() => onFilter({ conditions: toggled(conditions, value) })}
                        testID={`filter-${value}`}
                    />
                ))}
            </Group>
            <Group title={t('common.song')}>
                {SONG_LEVELS.map((value) => (
                    <Chip
                        key={value}
                        icon={SONG_ICONS[value]}
                        label={t(`song.${value}`)}
                        chosen={songLevels.includes(value)}
                        onPress={() => onFilter({ songLevels: toggled(songLevels, value) })}
                        testID={`filter-${value}`}
                    />
                ))}
            </Group>
            <Group title={t('common.signs')}>
                <Chip
                    label={t('history.anySign')}
                    chosen={anySign}
                    onPress={() => onFilter({ signs: anySign ? [] : [...SIGNS] })}
                    testID="filter-any-sign"
                />
                {SIGNS.map((value) => (
                    <Chip
                        key={value}
                        label={t(`signs.${value}.name`)}
                        chosen={signs.includes(value)}
                        onPress={() => onFilter({ signs: toggled(signs, value) })}
                        testID={`filter-${value}`}
                    />
                ))}
            </Group>
            <Button label={t('common.done')} onPress={onClose} testID="filter-done" />
        </Sheet>
    );
}

interface GroupProps {
    title: string;
    children: ReactNode;
}

function Group({ title, children }: GroupProps): ReactNode {
    return (
        <>
            <AppText bold lowered role="heading">
                {title}
            </AppText>
            <Row wraps role="group" aria-label={title}>
                {children}
            </Row>
        </>
    );
}
