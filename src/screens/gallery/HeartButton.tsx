import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Burst } from '@/components/Burst';
import { DeferredMount } from '@/components/DeferredMount';
import { Icon } from '@/components/Icon';
import { Raised } from '@/components/Raised';
import { Row } from '@/components/Row';
import { RADIUS, SIZE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import type { HeartControl } from '@/hooks/useHeart';

import { RollingCount } from './RollingCount';

interface HeartButtonProps {
    heart: HeartControl;
    birdName: string;
    disabled: boolean;
    /** As in Photo Detail. */
    large?: boolean;
}

/** The count and the heart's disc. A screen reader hears the exact count as part of the disc's name. */
export function HeartButton({ heart, birdName, disabled, large }: HeartButtonProps): ReactNode {
    const { colors } = useTheme();
    const { t } = useWords();
    const { liked, likeCount, bursts } = heart;
    const size = large ? 60 : SIZE.target;
    return (
        <Row gap={large ? 10 : 6}>
            <View aria-hidden>
                <RollingCount
                    count={likeCount}
                    size={large ? 'title' : 'body'}
                    testID={large ? 'like-count' : 'post-likes'}
                />
            </View>
            <View>
                <Raised
                    role="checkbox"
                    aria-checked={liked}
                    label={t('gallery.like', { name: birdName, count: likeCount })}
                    disabled={disabled}
                    onPress={heart.toggle}
                    fill={liked ? colors.heart : colors.card}
                    radius={RADIUS.round}
                    faceStyle={{ width: size, height: size }}
                    testID={large ? 'like-toggle' : 'post-heart'}
                >
                    <Icon
                        name={liked ? 'heart' : 'heart-outline'}
                        size={size * 0.55}
                        color={disabled ? colors.quiet : liked ? colors.card : colors.text}
                    />
                </Raised>
                {bursts > 0 && (
                    <DeferredMount key={bursts}>
                        <Burst radius={size} />
                    </DeferredMount>
                )}
            </View>
        </Row>
    );
}
