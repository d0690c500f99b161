import type { ReactNode } from 'react';

import type { LocalImageProps } from './LocalImage';

// The browser's own element, which keeps expo-image out of the code loaded at start.
export function LocalImage({ uri, fit, onError }: LocalImageProps): ReactNode {
    const style = { position: 'absolute', width: '100%', height: '100%', objectFit: fit } as const;
    return <img src={uri} alt="" draggable={false} onError={onError} style={style} />;
}
