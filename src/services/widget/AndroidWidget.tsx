import type { ReactElement } from 'react';
import { FlexWidget, ImageWidget, TextWidget, type HexColor } from 'react-native-android-widget';

import { OUTLINE, RADIUS, SPACE } from '@/constants/layout';
import type { WidgetFace } from '@/types/widget';

const MASCOT: number = require('../../../assets/splash.png');
const PADDING = 10;
/** What the two lines under the picture take. */
const CAPTION_HEIGHT = 44;
const SMALLEST_PICTURE = 32;

interface AndroidWidgetProps {
    face: WidgetFace;
    jpegBase64: string | undefined;
    width: number;
    height: number;
}

/** The library calls this as a plain function and paints the result, so it can use no hooks. */
export function AndroidWidget({ face, jpegBase64, width, height }: AndroidWidgetProps): ReactElement {
    const wide = width >= 1.5 * height;
    const room = wide ? Math.min(height, width / 2) : Math.min(width, height - CAPTION_HEIGHT);
    const side = Math.max(SMALLEST_PICTURE, Math.floor(room - 2 * (PADDING + OUTLINE.control)));
    const line = (text: string, fontSize: number, fontWeight: '400' | '800'): ReactElement => (
        <TextWidget
            text={text}
            maxLines={1}
            truncate="END"
            allowFontScaling={false}
            style={{ fontSize, fontWeight, color: face.textColor as HexColor, marginHorizontal: 3 }}
        />
    );

    return (
        <FlexWidget
            clickAction="OPEN_URI"
            clickActionData={{ uri: face.link }}
            accessibilityLabel={[face.name, face.figure, face.date].filter(Boolean).join(', ')}
            style={{
                width: 'match_parent',
                height: 'match_parent',
                flexDirection: wide ? 'row' : 'column',
                alignItems: 'center',
                justifyContent: 'center',
                padding: PADDING,
                backgroundColor: face.fill as HexColor,
                borderRadius: RADIUS.sheet,
            }}
        >
            <FlexWidget
                style={{
                    padding: OUTLINE.control,
                    backgroundColor: face.paper as HexColor,
                    borderColor: face.outline as HexColor,
                    borderWidth: OUTLINE.control,
                    borderRadius: RADIUS.button,
                }}
            >
                <ImageWidget
                    image={jpegBase64 ? `data:image/jpeg;base64,${jpegBase64}` : MASCOT}
                    imageWidth={side}
                    imageHeight={side}
                    radius={RADIUS.button - OUTLINE.control}
                />
            </FlexWidget>
            <FlexWidget style={wide ? { paddingHorizontal: SPACE.tight } : { alignItems: 'center', paddingTop: 3 }}>
                {line(face.name, wide ? 18 : 15, '800')}
                <FlexWidget style={{ flexDirection: wide ? 'column' : 'row' }}>
                    {line(face.figure, wide ? 20 : 13, '800')}
                    {face.date !== '' && line(face.date, wide ? 15 : 13, '400')}
                </FlexWidget>
            </FlexWidget>
        </FlexWidget>
    );
}
