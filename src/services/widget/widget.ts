import { isRunningInExpoGo } from 'expo';

import { loadWidgetContent } from './content';
import { cutWidgetPicture } from './picture';

let shown = '';

/** Draws the widget again if what it shows has changed. */
export async function refreshWidget(): Promise<void> {
    // Expo Go has neither widget module, and both libraries can throw on import without theirs.
    if (isRunningInExpoGo()) return;
    const { drawWidget, isWidgetWanted } = await import('./draw');
    if (!(await isWidgetWanted())) {
        shown = '';
        return;
    }
    const { face, photoUri } = await loadWidgetContent();
    const wanted = JSON.stringify([face, photoUri]);
    if (wanted === shown) return;

    shown = '';
    const picture = await cutWidgetPicture(photoUri);
    await drawWidget(face, picture);
    // A picture that could not be cut is tried again next time.
    if (picture || !photoUri) shown = wanted;
}

/** For a widget that is new, resized or blank, whatever was drawn before. */
export function redrawWidget(): Promise<void> {
    shown = '';
    return refreshWidget();
}
