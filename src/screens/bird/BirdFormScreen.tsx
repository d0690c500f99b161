import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { Button } from '@/components/Button';
import { Screen, ScreenScroll } from '@/components/Screen';
import { useMessages } from '@/context/MessageContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useBird, useChooseBird } from '@/hooks/useBirds';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { usePhotoPicking } from '@/hooks/usePhotoPicking';
import { useSingleRun } from '@/hooks/useSingleRun';
import { addBird, changeBird, deleteBird } from '@/services/diary/birds';
import { eraseAllLooseFiles } from '@/services/diary/looseFiles';
import { loadOverview } from '@/services/diary/overview';
import type { StackProps } from '@/types/routes';
import { birdDetailsOf, openBirdFields, type BirdFields } from '@/utils/birdForm';

import { AvatarField } from './AvatarField';
import { CareFields } from './CareFields';
import { IdentityFields } from './IdentityFields';

export function BirdFormScreen({ route, navigation }: StackProps<'BirdForm'>): ReactNode {
    const words = useWords();
    const { t } = words;
    const { ask } = useMessages();
    const today = useToday();
    const bird = useBird(route.params?.birdId);
    const chooseBird = useChooseBird();
    const { control, handleSubmit, setValue, formState } = useForm<BirdFields>({
        defaultValues: openBirdFields(bird, words),
    });
    const guard = useLeaveGuard(formState.isDirty, eraseAllLooseFiles);
    const avatar = usePhotoPicking((photo) => setValue('avatarFile', photo.file, { shouldDirty: true }));

    const store = async (fields: BirdFields): Promise<void> => {
        if (bird) {
            const latestDay = (await loadOverview(bird.id, today))?.latest?.date;
            await changeBird(bird.id, birdDetailsOf(fields, bird, latestDay ?? today));
        } else {
            chooseBird((await addBird(birdDetailsOf(fields, null, today))).id);
        }
        guard.leave(() => navigation.popTo('Tabs', { screen: 'Diary' }));
    };
    const save = useSingleRun(async () => {
        // A validation error scrolls into view through `focus()`, which is a no-op on the focused input.
        Keyboard.dismiss();
        await avatar.settled();
        if (!guard.hasLeft()) await handleSubmit(store)();
    }, t('failure.notSaved'));

    const remove = useSingleRun(async () => {
        if (!bird) return;
        const title = t('birdForm.deleteTitle', { name: bird.name });
        if (
            (await ask({ title, message: t('birdForm.deleteMessage'), yes: t('common.delete'), destructive: true })) !==
            'yes'
        )
            return;
        await deleteBird(bird.id);
        guard.leave();
    });

    return (
        <Screen
            inner
            title={t(route.params?.birdId ? 'diary.editBird' : 'birds.add')}
            action={<Button small label={t('common.save')} busy={save.running} onPress={save.run} testID="bird-save" />}
            testID="bird-form"
        >
            <ScreenScroll form>
                <AvatarField control={control} onPick={(source) => avatar.pick(source, 1)} copying={avatar.copying} />
                <IdentityFields control={control} />
                <CareFields control={control} isStored={Boolean(bird)} />
                {bird && (
                    <Button
                        small
                        kind="plain"
                        icon="trash-outline"
                        label={t('common.delete')}
                        onPress={remove.run}
                        testID="bird-delete"
                    />
                )}
            </ScreenScroll>
        </Screen>
    );
}
