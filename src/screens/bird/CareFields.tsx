import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';

import { Card } from '@/components/Card';
import { FormTextField } from '@/components/FormTextField';
import { SwitchRow } from '@/components/SwitchRow';
import { WEIGHT_RANGE } from '@/constants/limits';
import { useWords } from '@/context/WordsContext';
import type { BirdFields } from '@/utils/birdForm';
import { gramsFieldError } from '@/utils/gramsField';

interface CareFieldsProps {
    control: Control<BirdFields>;
    isStored: boolean;
}

/** The fields that change how the bird is watched over. */
export function CareFields({ control, isStored }: CareFieldsProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const { field: growing } = useController({ control, name: 'growing' });
    const { field: archived } = useController({ control, name: 'archived' });
    return (
        <>
            {isStored && (
                <FormTextField
                    control={control}
                    name="usual"
                    check={(typed) => gramsFieldError(typed, WEIGHT_RANGE, words)}
                    label={t('birdForm.usual')}
                    hint={t('birdForm.usualHint')}
                    inputMode="decimal"
                    testID="bird-usual"
                />
            )}
            <Card flush>
                <SwitchRow
                    last={!isStored}
                    label={t('birdForm.growing')}
                    detail={t('birdForm.growingHint')}
                    value={growing.value}
                    onChange={growing.onChange}
                    testID="bird-growing"
                />
                {isStored && (
                    <SwitchRow
                        last
                        label={t('birds.archived')}
                        detail={t('birdForm.archiveHint')}
                        value={archived.value}
                        onChange={archived.onChange}
                        testID="bird-archived"
                    />
                )}
            </Card>
        </>
    );
}
