import { Directory, type File } from 'expo-file-system';
import { createWidget, widgetsDirectory } from 'expo-widgets';

import { WIDGET_NAME } from '@/constants/widget';
import type { WidgetFace } from '@/types/widget';

import { IosWidget } from './IosWidget';

const widget = createWidget(WIDGET_NAME, IosWidget);

/** iOS adds a widget without starting the app, so its content must always be ready. */
export function isWidgetWanted(): Promise<boolean> {
    return Promise.resolve(true);
}

/** The widget can read only the folder that it shares with the app. That folder holds one picture at most. */
export async function drawWidget(face: WidgetFace, picture: File | null): Promise<void> {
    const folder = new Directory(widgetsDirectory);
    folder.list().forEach((earlier) => earlier.delete());
    await picture?.move(folder);
    widget.updateSnapshot({ face, pictureUri: picture?.uri ?? '' });
}
