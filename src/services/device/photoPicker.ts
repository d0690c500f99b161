import {
    getPendingResultAsync,
    launchCameraAsync,
    launchImageLibraryAsync,
    requestCameraPermissionsAsync,
} from 'expo-image-picker';

const PICKERS = {
    camera: () => launchCameraAsync({ mediaTypes: 'images' }),
    library: (most: number) =>
        launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: most > 1, selectionLimit: most }),
    /** Android may end the app while the camera is open; the picture then waits here. */
    interrupted: () => getPendingResultAsync(),
};

export type PhotoSource = keyof typeof PICKERS;

/** The system's library picker needs no permission, so only the camera's is asked for. */
export async function pickPictures(source: PhotoSource, most: number): Promise<string[] | 'refused'> {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'refused';
    try {
        const result = await PICKERS[source](most);
        return result && 'assets' in result && result.assets ? result.assets.map((asset) => asset.uri) : [];
    } catch (error) {
        if (/permission/i.test(String(error))) return 'refused';
        throw error;
    }
}
