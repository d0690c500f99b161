import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { useSettings } from '@/context/SettingsContext';
import { useWords } from '@/context/WordsContext';
import { useReminderPermission } from '@/hooks/useReminderPermission';
import { openSystemSettings } from '@/services/device/systemSettings';

import { ReminderTimeRow } from './ReminderTimeRow';
import { SettingBlock } from './SettingBlock';
import { useChangeSettings } from './useChangeSettings';

/** Weights compare best when they are taken before breakfast. */
const FIRST_TIME = '08:00';

export function ReminderRows(): ReactNode {
    const { t } = useWords();
    const { reminderTime } = useSettings();
    const change = useChangeSettings();
    const { refused, request } = useReminderPermission(reminderTime !== null);

    // It stays on after a refusal, so allowing notifications in the phone's settings is all that is left to do.
    const toggle = (on: boolean): void => {
        change({ reminderTime: on ? FIRST_TIME : null });
        if (on) void request();
    };

    return (
        <>
            <SwitchRow
                icon="notifications-outline"
                label={t('reminder.name')}
                detail={t('reminder.hint')}
                value={reminderTime !== null}
                onChange={toggle}
                testID="reminder"
            />
            {refused && (
                <SettingBlock>
                    <Notice tone="caution" text={t('reminder.refused')} testID="reminder-refused">
                        <Button
                            small
                            kind="plain"
                            label={t('common.openSettings')}
                            onPress={() => void openSystemSettings()}
                        />
                    </Notice>
                </SettingBlock>
            )}
            {reminderTime !== null && (
                <ReminderTimeRow value={reminderTime} onChange={(time) => change({ reminderTime: time })} />
            )}
        </>
    );
}
