import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useWords } from '@/context/WordsContext';

import { SettingBlock } from './SettingBlock';

export function ReminderRows(): ReactNode {
    const { t } = useWords();
    return (
        <SettingBlock>
            <Notice icon="phone-portrait-outline" text={t('reminder.phoneOnly')} testID="reminder-phone-only" />
        </SettingBlock>
    );
}
