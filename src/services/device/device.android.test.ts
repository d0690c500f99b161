import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker, listFiles, region, TODAY } from '@dev/jest/phone';
import { seedPhoto } from '@dev/jest/seed';

import { getCurrentDay } from './clock';
import { discardPickedFile, pickFile } from './filePicker';

test('getCurrentDay falls back to the local date for a time zone id that Intl rejects', () => {
    region.timeZone = 'GMT+05:30';
    expect(getCurrentDay()).toBe(TODAY);
});

test('discarding a picked document leaves the original file', async () => {
    documentPicker.choice = { name: 'backup.tar', content: 'backup bytes' };
    const picked = await pickFile();
    discardPickedFile(picked.uri);

    const { assets } = await getDocumentAsync.mock.results.at(-1).value;
    expect(await new File(assets[0].uri).text()).toBe('backup bytes');
});

test('storing a picked photo leaves no copy in the cache', async () => {
    await seedPhoto();
    expect(listFiles(Paths.cache)).toEqual([]);
});
