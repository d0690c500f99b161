import { HStack, Image, Rectangle, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
    accessibilityHidden,
    aspectRatio,
    clipShape,
    containerBackground,
    font,
    foregroundStyle,
    lineLimit,
    minimumScaleFactor,
    padding,
    resizable,
    strokeBorder,
    widgetAccentedRenderingMode,
    widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetFace } from '@/types/widget';

/** Both are missing while iOS draws its placeholder. */
interface IosWidgetProps {
    face?: WidgetFace;
    pictureUri?: string;
}

/** Runs as text inside the widget extension, where nothing exists but its arguments and the @expo/ui names. */
export function IosWidget({ face, pictureUri }: IosWidgetProps, surroundings: WidgetEnvironment): ReactElement {
    'widget';
    if (!face) {
        return <Image systemName="bird.fill" size={48} modifiers={[containerBackground('clear', 'widget')]} />;
    }
    // A tinted home screen paints every shape one colour, so a filled one would hide what lies on it.
    const filled = surroundings.widgetRenderingMode === 'fullColor';
    const line = (text: string, size: number, weight: 'heavy' | 'medium'): ReactElement => (
        <Text
            modifiers={[font({ size, weight }), foregroundStyle(face.textColor), lineLimit(1), minimumScaleFactor(0.6)]}
        >
            {text}
        </Text>
    );
    const picture = (
        <ZStack
            modifiers={[
                aspectRatio({ ratio: 1, contentMode: 'fit' }),
                clipShape('roundedRectangle', 12),
                strokeBorder({
                    content: face.outline,
                    style: { lineWidth: 2.5 },
                    shape: 'roundedRectangle',
                    cornerRadius: 12,
                }),
                accessibilityHidden(true),
            ]}
        >
            {filled && <Rectangle modifiers={[foregroundStyle(face.paper)]} />}
            {pictureUri ? (
                <Image uiImage={pictureUri} modifiers={[resizable(), widgetAccentedRenderingMode('fullColor')]} />
            ) : (
                <Image systemName="bird.fill" size={40} color={face.outline} />
            )}
        </ZStack>
    );

    return (
        <ZStack modifiers={[containerBackground(face.fill, 'widget'), widgetURL(face.link)]}>
            {filled && <Rectangle modifiers={[foregroundStyle(face.fill)]} />}
            {surroundings.widgetFamily === 'systemSmall' ? (
                <VStack spacing={3} modifiers={[padding({ all: 12 })]}>
                    {picture}
                    {line(face.name, 15, 'heavy')}
                    <HStack spacing={face.date ? 6 : 0}>
                        {line(face.figure, 13, 'heavy')}
                        {line(face.date, 13, 'medium')}
                    </HStack>
                </VStack>
            ) : (
                <HStack spacing={16} modifiers={[padding({ all: 14 })]}>
                    {picture}
                    <VStack alignment="leading" spacing={2}>
                        {line(face.name, 18, 'heavy')}
                        {line(face.figure, 30, 'heavy')}
                        {line(face.date, 15, 'medium')}
                    </VStack>
                </HStack>
            )}
        </ZStack>
    );
}
