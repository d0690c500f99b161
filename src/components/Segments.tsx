import { useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';

import { MOTION_MS, OUTLINE, RADIUS } from '@/constants/layout';
import { themedStyles, useTheme } from '@/context/ThemeContext';
import { useGlide } from '@/hooks/useGlide';

import { AppText } from './AppText';
import { Tappable } from './Tappable';

export interface Segment<Value> {
    value: Value;
    label: string;
    spokenLabel?: string;
    testID?: string;
}

interface SegmentsProps<Value> {
    label: string;
    segments: readonly Segment<Value>[];
    value: Value;
    onChange: (value: Value) => void;
    keepCase?: boolean;
}

export function Segments<Value>({ label, segments, value, onChange, keepCase }: SegmentsProps<Value>): ReactNode {
    const styles = useStyles();
    const { colors, isRtl } = useTheme();
    const [thumbWidth, setThumbWidth] = useState(0);
    const chosenIndex = segments.findIndex((segment) => segment.value === value);
    const step = isRtl ? -thumbWidth : thumbWidth;
    // The thumb is laid out in its place, and only the way there is animated, so it is right before any measuring.
    const translateX = useGlide(chosenIndex, MOTION_MS.slide).interpolate({
        inputRange: [chosenIndex, chosenIndex + 1],
        outputRange: [0, step],
    });
    const share = 100 / segments.length;

    return (
        <View style={styles.track}>
            <View role="radiogroup" aria-label={label} style={styles.row}>
                {chosenIndex >= 0 && (
                    <Animated.View
                        onLayout={(event) => setThumbWidth(event.nativeEvent.layout.width)}
                        style={[
                            styles.thumb,
                            { width: `${share}%`, start: `${share * chosenIndex}%`, transform: [{ translateX }] },
                        ]}
                    />
                )}
                {segments.map((segment, index) => (
                    <Tappable
                        key={index}
                        role="radio"
                        aria-checked={index === chosenIndex}
                        label={segment.spokenLabel ?? segment.label}
                        testID={segment.testID}
                        onPress={() => onChange(segment.value)}
                        style={styles.segment}
                    >
                        <AppText
                            bold
                            centered
                            lowered={!keepCase}
                            size="caption"
                            maxFontSizeMultiplier={1.4}
                            color={index === chosenIndex ? colors.onAccent : colors.quiet}
                        >
                            {segment.label}
                        </AppText>
                    </Tappable>
                ))}
            </View>
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => {
    const outlined = { borderColor: colors.outline, borderWidth: OUTLINE.control };
    return {
        track: { ...outlined, borderRadius: RADIUS.button, padding: 2, backgroundColor: colors.field },
        row: { flexDirection: 'row' },
        thumb: {
            ...outlined,
            position: 'absolute',
            top: 0,
            bottom: 0,
            borderRadius: RADIUS.button - 3,
            backgroundColor: colors.accent,
        },
        segment: { flex: 1, justifyContent: 'center', paddingHorizontal: 4 },
    };
});
