import { useState, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { AppText, type TextSize } from '@/components/AppText';
import { FONT_SIZES, MOTION_MS } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import { useGlide } from '@/hooks/useGlide';
import { shortCount } from '@/utils/shortCount';

interface RollingCountProps {
    count: number;
    size: TextSize;
    testID?: string;
}

/** A figure that rolls in from below when it rises, and from above when it falls. */
export function RollingCount({ count, size, testID }: RollingCountProps): ReactNode {
    const words = useWords();
    const [last, setLast] = useState({ count, direction: 0 });
    if (count !== last.count) setLast({ count, direction: Math.sign(count - last.count) });
    return (
        <View style={styles.window}>
            <Roll key={count} from={last.direction * FONT_SIZES[size] * 0.7}>
                <AppText bold size={size} numberOfLines={1} maxFontSizeMultiplier={1.4} testID={testID}>
                    {shortCount(count, words)}
                </AppText>
            </Roll>
        </View>
    );
}

interface RollProps {
    from: number;
    children: ReactNode;
}

function Roll({ from, children }: RollProps): ReactNode {
    const translateY = useGlide(0, MOTION_MS.slide, from);
    return <Animated.View style={{ transform: [{ translateY }] }}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } });
