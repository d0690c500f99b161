import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { ChoiceChips } from '@/components/ChoiceChips';
import { DayField } from '@/components/DayField';
import { FormTextField } from '@/components/FormTextField';
import { SEXES } from '@/constants/health';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import type { BirdFields } from '@/utils/birdForm';
import { isBirdName } from '@/utils/birds';

import { SpeciesField } from './SpeciesField';

interface IdentityFieldsProps {
    control: Control<BirdFields>;
}

export function IdentityFields({ control }: IdentityFieldsProps): ReactNode {
    const { t } = useWords();
    const today = useToday();
    const { field: species } = useController({ control, name: 'speciesId' });
    const { field: sex } = useController({ control, name: 'sex' });
    const birth = useController({
        control,
        name: 'birthDate',
        rules: { validate: (day) => !day || day <= today || t('editor.future') },
    });
    return (
        <>
            <FormTextField
                control={control}
                name="name"
                check={(name) =>
                    isBirdName(name.trim()) ? undefined : t('birdForm.nameRule', { max: MAX_NAME_LENGTH })
                }
                label={t('birdForm.name')}
                autoCapitalize="words"
                autoCorrect={false}
                testID="bird-name"
            />
            <SpeciesField value={species.value} onChange={species.onChange} />
            <ChoiceChips
                label={t('birdForm.sex')}
                choices={SEXES.map((value) => ({ value, label: t(`sex.${value}`), icon: value }))}
                value={sex.value}
                onChange={sex.onChange}
                testIDPrefix="sex"
            />
            <DayField
                label={t('birdForm.birthDate')}
                value={birth.field.value}
                latest={today}
                onChange={birth.field.onChange}
                onClear={() => birth.field.onChange(null)}
                error={birth.fieldState.error?.message}
                testID="bird-birth"
            />
        </>
    );
}
