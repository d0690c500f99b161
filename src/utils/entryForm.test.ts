import { BLANK_ENTRY } from './entry';
import { openEntryForm, photoIdsToShare } from './entryForm';

const photo = (id, shared = false) => ({ id, file: `${id}.jpg`, takenAt: '', shared });
const reopened = (photos, autoShare) =>
    openEntryForm(
        { date: '2026-05-01', stored: { ...BLANK_ENTRY, photos }, weigh: false, autoShare },
        { number: String },
    );

test('auto-share takes a new photo, and never one that was stored without being shared', () => {
    const form = reopened([photo('wound')], true);
    expect(photoIdsToShare({ ...form, photos: [...form.photos, photo('portrait')] })).toEqual(['portrait']);
});

test('turning sharing on takes a stored entry’s photos, except one left out before', () => {
    expect(photoIdsToShare(reopened([photo('portrait')], false))).toEqual([]);
    expect(photoIdsToShare({ ...reopened([photo('portrait')], false), share: true })).toEqual(['portrait']);
    expect(
        photoIdsToShare({ ...reopened([photo('portrait', true), photo('wound')], false), share: true }),
    ).not.toContain('wound');
});
