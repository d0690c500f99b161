import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface LocalImageProps {
    uri: string;
    fit: 'contain' | 'cover';
    onError: () => void;
}

/** A decorative picture from the device, filling its parent. */
export function LocalImage({ uri, fit, onError }: LocalImageProps): ReactNode {
    return (
        <Image
            source={{ uri }}
            accessibilityLabel=""
            cachePolicy="memory"
            contentFit={fit}
            onError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}
