export interface CachedImageProps {
    url: string;
    /** The same for every signing of one picture. */
    cacheKey: string;
    contentFit: 'cover' | 'contain';
    onLoad: (size: { width: number; height: number }) => void;
    onError: () => void;
}
