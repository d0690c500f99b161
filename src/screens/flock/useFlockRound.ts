import { useState } from 'react';

import { WEIGHT_RANGE } from '@/constants/limits';
import { useMessages } from '@/context/MessageContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { useSingleRun } from '@/hooks/useSingleRun';
import { useSlipCheck } from '@/hooks/useSlipCheck';
import { markDay } from '@/services/diary/entries';
import type { Bird, Tenths } from '@/types/diary';
import type { Verdict, Weighing } from '@/types/warnings';
import { readGrams } from '@/utils/grams';
import { gramsFieldError, gramsFieldText } from '@/utils/gramsField';

export interface FlockMember {
    bird: Bird;
    todayTenths: Tenths | null;
    /** The last weighing before today. */
    previous: Weighing | null;
    verdict: Verdict | null;
}

export interface FlockRound {
    /** Null once everyone is weighed or skipped. */
    current: FlockMember | null;
    text: string;
    error: string | undefined;
    hasUnsavedText: boolean;
    isSkipped: (member: FlockMember) => boolean;
    type: (text: string) => void;
    turnTo: (member: FlockMember) => void;
    skip: () => void;
    next: () => void;
}

interface Turn {
    text?: string;
    error?: string;
    outcome?: 'weighed' | 'skipped';
}

export function useFlockRound(members: FlockMember[]): FlockRound {
    const words = useWords();
    const { showFailure } = useMessages();
    const today = useToday();
    const checkSlip = useSlipCheck();
    const [turns, setTurns] = useState<Record<string, Turn>>({});
    const [pickedId, setPickedId] = useState<string | null>(null);

    const current =
        members.find(({ bird }) => bird.id === pickedId) ??
        members.find(({ bird, todayTenths }) => todayTenths === null && !turns[bird.id]?.outcome) ??
        null;
    const birdId = current?.bird.id ?? '';
    const { text = '', error } = turns[birdId] ?? {};

    const setTurn = (turn: Turn): void => {
        setTurns((all) => ({ ...all, [birdId]: turn }));
        setPickedId(turn.outcome ? null : birdId);
    };

    const { run: next } = useSingleRun(async () => {
        if (!current) return;
        const { tenths: typed } = readGrams(text, WEIGHT_RANGE);
        if (!typed)
            return setTurn({ text, error: gramsFieldError(text, WEIGHT_RANGE, words) ?? words.t('flock.typeOrSkip') });
        const weightTenths = await checkSlip(typed, current.previous, current.bird.name);
        if (weightTenths === 'cancelled') return;
        // On to the next bird before the write ends, so that no digit is typed into the wrong one.
        setTurn({ outcome: 'weighed' });
        markDay(birdId, today, { weightTenths }).catch((failure: unknown) => {
            setTurn({ text: gramsFieldText(weightTenths, words) });
            showFailure(failure, words.t('failure.notSaved'));
        });
    });

    return {
        current,
        text,
        error,
        next,
        hasUnsavedText: Object.values(turns).some((turn) => turn.text),
        isSkipped: ({ bird }) => turns[bird.id]?.outcome === 'skipped',
        type: (typed) => setTurn({ text: typed }),
        turnTo: ({ bird }) => setPickedId(bird.id),
        skip: () => setTurn({ outcome: 'skipped' }),
    };
}
