/** Each value has its own shape, so none is told by colour alone. */
export const CONDITION_ICONS = { good: 'happy-outline', fair: 'remove-circle-outline', poor: 'sad-outline' } as const;
export const SONG_ICONS = { silent: 'volume-mute-outline', some: 'musical-note', lots: 'musical-notes' } as const;
export const EVENT_ICONS = {
    moult: 'leaf-outline',
    egg: 'egg-outline',
    medicine: 'eyedrop-outline',
    vetVisit: 'medkit-outline',
    newTune: 'chatbubble-ellipses-outline',
} as const;
