import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useMessages } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';

interface LeaveGuard {
    /** Goes back without asking, once the form's work is stored. */
    leave: (go?: () => void) => void;
    /** A phone keeps the screen tappable while it slides away. */
    hasLeft: () => boolean;
    confirmDiscard: () => Promise<boolean>;
}

/** Asks before a form with changes is left, by any way back. */
export function useLeaveGuard(changed: boolean, onDiscard?: () => Promise<void>): LeaveGuard {
    const navigation = useNavigation();
    const { ask, showFailure } = useMessages();
    const { t } = useWords();
    const left = useRef(false);

    const confirmDiscard = async (): Promise<boolean> =>
        (await ask({ title: t('leave.title'), yes: t('leave.discard'), no: t('leave.stay'), destructive: true })) ===
        'yes';

    usePreventRemove(changed, async ({ data }) => {
        if (!left.current) {
            if (!(await confirmDiscard())) return;
            await onDiscard?.().catch(showFailure);
        }
        navigation.dispatch(data.action);
    });

    const leave = (go: () => void = navigation.goBack): void => {
        left.current = true;
        go();
    };
    return { leave, hasLeft: () => left.current, confirmDiscard };
}
