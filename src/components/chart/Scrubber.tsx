import { useRef, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';

const TAP_SLOP = 6;
const IN_BROWSER = Platform.select<object>({ web: { touchAction: 'pan-y', userSelect: 'none', cursor: 'crosshair' } });

interface ScrubberProps {
    /** Given the finger's distance from the left edge. */
    onPoint: (x: number) => void;
}

/** Covers its parent and follows a tap or a sideways drag. A drag up or down is left to the page. */
export function Scrubber({ onPoint }: ScrubberProps): ReactNode {
    const origin = useRef({ pageX: 0, pageY: 0, locationX: 0 });
    // Android measures `locationX` from whichever view the finger has moved onto.
    const follow = ({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void => {
        const [across, down] = [pageX - origin.current.pageX, pageY - origin.current.pageY];
        if (Math.abs(down) <= Math.max(Math.abs(across), TAP_SLOP)) onPoint(origin.current.locationX + across);
    };
    return (
        <View
            style={[StyleSheet.absoluteFill, IN_BROWSER]}
            testID="chart-scrubber"
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent: { pageX, pageY, locationX } }) => {
                origin.current = { pageX, pageY, locationX };
            }}
            onResponderMove={follow}
            onResponderRelease={follow}
        />
    );
}
