import { useRef, useState, type PointerEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tappable } from '@/components/Tappable';
import { MOTION_MS } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { SWIPE, SwipeBacking, type SwipeToDeleteProps } from './SwipeBacking';

export { Fragment as SwipeArea } from 'react';

/** Pointer events keep the gesture libraries, a megabyte, out of the browser's bundle. */
export function SwipeToDelete({ onDelete, children }: SwipeToDeleteProps): ReactNode {
    const { t } = useWords();
    const towardStart = useTheme().isRtl ? 1 : -1;
    const still = useReducedMotion();
    const downAt = useRef<number | null>(null);
    const [pulled, setPulled] = useState(0);
    const [open, setOpen] = useState(false);

    const ask = (): void => {
        setOpen(true);
        void onDelete().finally(() => setOpen(false));
    };
    const distanceOf = ({ clientX }: PointerEvent): number => (clientX - (downAt.current ?? clientX)) * towardStart;
    const drag = (event: PointerEvent): void => {
        if (!event.buttons) downAt.current = null;
        if (!pulled && distanceOf(event) < SWIPE.begins) return;
        // Once captured, letting go is no click on the row.
        event.currentTarget.setPointerCapture(event.pointerId);
        setPulled(Math.max(0, distanceOf(event)));
    };
    const letGo = (event: PointerEvent): void => {
        // Not `pulled`: a quick swipe ends before its moves are drawn.
        if (event.type === 'pointerup' && distanceOf(event) >= SWIPE.asks) ask();
        downAt.current = null;
        setPulled(0);
    };

    return (
        <View>
            {(open || pulled > 0) && <SwipeBacking />}
            <div
                onPointerDown={(event) => (downAt.current = event.clientX)}
                onPointerMove={drag}
                onPointerUp={letGo}
                onPointerCancel={letGo}
                onDragStart={(event) => event.preventDefault()}
                style={{
                    display: 'flex',
                    flexDirection: 'column',
                    zIndex: 1,
                    touchAction: 'pan-y pinch-zoom',
                    userSelect: 'none',
                    transform: `translateX(${(open ? SWIPE.rests : pulled) * towardStart}px)`,
                    transition: pulled || still ? 'none' : `transform ${MOTION_MS.sink}ms`,
                }}
            >
                {children}
            </div>
            {/* Browsers have no screen reader actions, so a button lies under the row and shows when focused. */}
            <Tappable
                label={t('common.delete')}
                onPress={ask}
                onFocus={() => setOpen(true)}
                onBlur={() => setOpen(false)}
                style={styles.button}
                testID="history-delete"
            >
                {null}
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({ button: { position: 'absolute', top: 0, bottom: 0, end: 0, width: SWIPE.rests } });
