import type { File } from 'expo-file-system';
import { getWidgetInfo, requestWidgetUpdate } from 'react-native-android-widget';

import { WIDGET_NAME } from '@/constants/widget';
import type { WidgetFace } from '@/types/widget';

import { AndroidWidget } from './AndroidWidget';

export async function isWidgetWanted(): Promise<boolean> {
    return (await getWidgetInfo(WIDGET_NAME)).length > 0;
}

export async function drawWidget(face: WidgetFace, picture: File | null): Promise<void> {
    const jpegBase64 = await picture?.base64();
    picture?.delete();
    await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: ({ width, height }) => AndroidWidget({ face, jpegBase64, width, height }),
    });
}
