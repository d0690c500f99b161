import { pictureBytes, type Picture } from '../pictures';
import { cacheFile } from './files';

type Choice = Partial<Picture>[] | 'cancel' | 'hang' | Error;

const fresh = () => ({
    /** What the camera and the library answer. `hang` never does, as when Android ends the app behind the camera. */
    choice: [{}] as Choice,
    /** What Android kept for an app that it ended. */
    pending: null as Partial<Picture>[] | null,
    cameraAllowed: true,
});

export const picker = fresh();

export function resetPicker(): void {
    Object.assign(picker, fresh());
}

async function answer(choice: Choice): Promise<object> {
    if (choice instanceof Error) throw choice;
    if (choice === 'hang') return new Promise(() => undefined);
    if (choice === 'cancel') return { canceled: true, assets: null };
    // Real pickers have misreported both the type and the size.
    const claims = { mimeType: 'image/jpeg', width: 1, height: 2 };
    const assets = choice.map((picture) => ({ ...claims, uri: cacheFile('picked.jpg', pictureBytes(picture)) }));
    return { canceled: false, assets };
}

export const launchCameraAsync = jest.fn(() => answer(picker.choice));
export const launchImageLibraryAsync = jest.fn(() => answer(picker.choice));
export const requestCameraPermissionsAsync = jest.fn(async () => ({ granted: picker.cameraAllowed }));

export async function getPendingResultAsync(): Promise<object | null> {
    const { pending } = picker;
    picker.pending = null;
    return pending && answer(pending);
}
