import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles } from '@/context/ThemeContext';
import type { Chart } from '@/hooks/useChart';
import type { Shape } from '@/types/charts';
import type { Dot } from '@/utils/chart/weightLane';

import { Drawing } from './Drawing';
import { LeftToRight } from './LeftToRight';
import { Scrubber } from './Scrubber';

const LABEL_HEIGHT = 24;
const RING = 16;

interface PlotProps {
    chart: Chart;
    lane: { height: number; shapes: Shape[]; dots?: Dot[] };
    labels: { y: number; content: ReactNode }[];
    cursorX?: number;
    cursorY?: number;
    /** Given a position on the time axis. */
    onPoint?: (x: number) => void;
}

/** One lane: its labels, its drawing and the cursor. */
export function Plot({
    chart,
    lane: { height, shapes, dots },
    labels,
    cursorX,
    cursorY,
    onPoint,
}: PlotProps): ReactNode {
    const styles = useStyles();
    const start = chart.labelWidth + (cursorX ?? 0);
    return (
        <LeftToRight aria-hidden>
            <View style={{ width: chart.labelWidth }}>
                {labels.map(({ y, content }) => (
                    <View key={y} style={[styles.label, { top: y - LABEL_HEIGHT / 2 }]}>
                        {content}
                    </View>
                ))}
            </View>
            <Drawing width={chart.axis.width} height={height} shapes={shapes} dots={dots} paints={chart.paints} />
            {cursorX !== undefined && <View style={[styles.cursor, { start: start - 1 }]} />}
            {cursorY !== undefined && (
                <View
                    style={[styles.ring, { start: start - RING / 2, top: cursorY - RING / 2 }]}
                    testID="chart-cursor"
                />
            )}
            {onPoint && <Scrubber onPoint={(x) => onPoint(x - chart.labelWidth)} />}
        </LeftToRight>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    label: {
        position: 'absolute',
        start: -12,
        end: 6,
        height: LABEL_HEIGHT,
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
    cursor: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        width: 2,
        borderRadius: 1,
        opacity: 0.35,
        backgroundColor: colors.outline,
    },
    ring: {
        position: 'absolute',
        width: RING,
        height: RING,
        borderRadius: RADIUS.round,
        borderWidth: OUTLINE.card + 1,
        borderColor: colors.outline,
        backgroundColor: colors.card,
    },
}));
