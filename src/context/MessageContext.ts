import { createContext } from 'react';

import { useRequired } from './useRequired';

export interface Question {
    title: string;
    message?: string;
    yes: string;
    /** Left out, it is Cancel. Null shows only the one button. */
    no?: string | null;
    destructive?: boolean;
}

export type Answer = 'yes' | 'no' | 'dismissed';

export interface ToastAction {
    label: string;
    onPress: () => void;
}

export interface Messages {
    ask: (question: Question) => Promise<Answer>;
    toast: (text: string, action?: ToastAction) => void;
    /** Tells the keeper that an action failed, and why. */
    showFailure: (error: unknown, title?: string) => void;
}

export const MessageContext = createContext<Messages | null>(null);

export const useMessages = (): Messages => useRequired(MessageContext);
