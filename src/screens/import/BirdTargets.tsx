import type { ReactNode } from 'react';

import { birdOptions, type Option } from '@/components/OptionSheet';
import { SelectField } from '@/components/SelectField';
import { useWords } from '@/context/WordsContext';
import { useBirds } from '@/hooks/useBirds';
import type { BirdTarget, LogBird, LogChoices } from '@/types/csv';

const optionOf = (target: BirdTarget): string => (typeof target === 'string' ? target : target.birdId);
const targetOf = (option: string): BirdTarget =>
    option === 'new' || option === 'leftOut' ? option : { birdId: option };

interface BirdTargetsProps {
    sources: LogBird[];
    choices: LogChoices;
    onChoose: (changes: LogChoices) => void;
}

export function BirdTargets({ sources, choices: { targets = [] }, onChoose }: BirdTargetsProps): ReactNode {
    const { t } = useWords();
    const options: Option<string>[] = [
        ...birdOptions(useBirds(), t),
        { value: 'new', label: t('import.newBird'), icon: 'add-circle-outline' },
        { value: 'leftOut', label: t('import.leaveOut'), icon: 'close-circle-outline' },
    ];
    const retarget = (name: string, option: string): void =>
        onChoose({ targets: [...targets.filter((old) => old.name !== name), { name, target: targetOf(option) }] });

    return sources.map(({ name, target }) => (
        <SelectField
            keepCase
            key={name}
            label={t('import.target', { name })}
            sheetTitle={t('birds.title')}
            options={options}
            value={target ? optionOf(target) : undefined}
            error={target ? undefined : t('import.ask.bird')}
            onChange={(option) => retarget(name, option)}
            testID="import-target"
        />
    ));
}
