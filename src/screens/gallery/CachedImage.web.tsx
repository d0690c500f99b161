import { Image } from 'expo-image';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { cachedPicture } from '@/services/device/pictureCache.web';

import type { CachedImageProps } from './CachedImage.types';

export function CachedImage({ url, cacheKey, onLoad, ...rest }: CachedImageProps): ReactNode {
    const [uri, setUri] = useState<string | null>(null);
    const fail = useEffectEvent(rest.onError);
    useEffect(() => {
        let shown = true;
        const address = cachedPicture(url, cacheKey).then((picture) => URL.createObjectURL(picture));
        address.then(
            (made) => shown && setUri(made),
            () => shown && fail(),
        );
        return () => {
            shown = false;
            address.then(URL.revokeObjectURL, () => undefined);
        };
    }, [url, cacheKey]);
    if (uri === null) return null;
    return (
        <Image
            {...rest}
            source={{ uri }}
            accessibilityLabel=""
            draggable={false}
            loading="eager"
            onLoad={({ source }) => onLoad(source)}
            style={StyleSheet.absoluteFill}
            testID="gallery-picture"
        />
    );
}
