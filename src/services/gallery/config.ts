interface GallerySettings {
    url: string;
    key: string;
}

export function gallerySettings(): GallerySettings {
    return {
        url: process.env.EXPO_PUBLIC_SUPABASE_URL?.trim() ?? '',
        key: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY?.trim() ?? '',
    };
}

export function isGalleryConfigured(): boolean {
    const { url, key } = gallerySettings();
    return Boolean(url && key);
}
