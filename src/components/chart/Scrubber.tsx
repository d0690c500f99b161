import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

const TAP_SLOP = 6;
const WEB_STYLE = Platform.select<object>({ web: { touchAction: 'pan-y', userSelect: 'none', cursor: 'crosshair' } });

interface ScrubberProps {
    /** Receives the touch's x offset from the left edge. */
    onPoint: (x: number) => void;
}

/** Covers its parent and reports a tap or a horizontal drag. A vertical drag scrolls the page. */
export function Scrubber({ onPoint }: ScrubberProps): ReactNode {
    const origin = useRef({ pageX: 0, pageY: 0, locationX: 0 });
    // From page coordinates, because Android measures `locationX` from whichever view the touch has moved onto.
    const getTranslation = ({ nativeEvent }: GestureResponderEvent): { dx: number; dy: number } => ({
        dx: nativeEvent.pageX - origin.current.pageX,
        dy: nativeEvent.pageY - origin.current.pageY,
    });
    const isHorizontalDrag = (event: GestureResponderEvent): boolean => {
        const { dx, dy } = getTranslation(event);
        return Math.abs(dx) > Math.max(Math.abs(dy), TAP_SLOP);
    };
    const reportPoint = (event: GestureResponderEvent): void => {
        const { dx, dy } = getTranslation(event);
        if (Math.abs(dy) <= Math.max(Math.abs(dx), TAP_SLOP)) onPoint(origin.current.locationX + dx);
    };
    return (
        <View
            style={[StyleSheet.absoluteFill, WEB_STYLE]}
            onMoveShouldSetResponderCapture={isHorizontalDrag}
            // Returning true stops Android's ScrollView from intercepting the rest of the drag.
            onResponderGrant={() => true}
            onResponderMove={reportPoint}
        >
            <View
                style={StyleSheet.absoluteFill}
                testID="chart-scrubber"
                onStartShouldSetResponder={() => true}
                onResponderGrant={({ nativeEvent: { pageX, pageY, locationX } }) => {
                    origin.current = { pageX, pageY, locationX };
                }}
                onResponderRelease={reportPoint}
            />
        </View>
    );
}
