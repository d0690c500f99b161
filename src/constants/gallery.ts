/** Starts the key of every query that holds something read from the gallery. */
export const GALLERY_KEY = 'gallery';
export const GALLERY_LISTS_KEY = [GALLERY_KEY, 'list'] as const;
