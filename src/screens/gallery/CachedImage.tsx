import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { CachedImageProps } from './CachedImage.types';

/** Fills its parent. Cached on disk only, so a long scroll does not fill memory. */
export function CachedImage({ url, cacheKey, onLoad, ...rest }: CachedImageProps): ReactNode {
    return (
        <Image
            {...rest}
            source={{ uri: url, cacheKey }}
            cachePolicy="disk"
            onLoad={({ source }) => onLoad(source)}
            style={StyleSheet.absoluteFill}
            testID="gallery-picture"
        />
    );
}
