import { useCallback, useMemo, useState, type ReactNode } from 'react';

import { MessageContext, type Answer, type Messages, type Question, type ToastAction } from '@/context/MessageContext';
import { useWords } from '@/context/WordsContext';
import { describeFailure } from '@/utils/failure';

import { Dialog } from './Dialog';
import { Toast } from './Toast';

interface Asking {
    question: Question;
    resolve: (answer: Answer) => void;
}

interface MessageHostProps {
    children: ReactNode;
}

/** Shows the dialogs and toasts of everything inside it. Questions wait their turn. */
export function MessageHost({ children }: MessageHostProps): ReactNode {
    const { t } = useWords();
    const [waiting, setWaiting] = useState<Asking[]>([]);
    const [toast, setToast] = useState<{ text: string; action?: ToastAction } | null>(null);
    const hideToast = useCallback(() => setToast(null), []);

    const messages = useMemo((): Messages => {
        const ask: Messages['ask'] = (question) =>
            new Promise((resolve) => setWaiting((others) => [...others, { question, resolve }]));
        return {
            ask,
            toast: (text, action) => setToast({ text, action }),
            showFailure: (error, title = t('failure.title')) =>
                void ask({ title, message: describeFailure(error, t), yes: t('common.close'), no: null }),
        };
    }, [t]);

    const [asking] = waiting;
    const answer = (given: Answer): void => {
        setWaiting((all) => all.filter((other) => other !== asking));
        asking?.resolve(given);
    };

    return (
        <MessageContext value={messages}>
            {children}
            {toast && <Toast key={toast.text} {...toast} onGone={hideToast} />}
            {asking && <Dialog question={asking.question} onAnswer={answer} />}
        </MessageContext>
    );
}
