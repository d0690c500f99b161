import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BirdAvatar } from '@/components/BirdAvatar';
import { IconButton } from '@/components/IconButton';
import { PhotoButtons } from '@/components/PhotoButtons';
import { SIZE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import type { PhotoSource } from '@/services/device/photoPicker';
import type { BirdFields } from '@/utils/birdForm';

interface AvatarFieldProps {
    control: Control<BirdFields>;
    onPick: (source: PhotoSource) => void;
    copying: boolean;
}

export function AvatarField({ control, onPick, copying }: AvatarFieldProps): ReactNode {
    const { t } = useWords();
    const speciesId = useWatch({ control, name: 'speciesId' });
    const { field } = useController({ control, name: 'avatarFile' });
    return (
        <>
            <View style={styles.portrait}>
                <BirdAvatar bird={{ speciesId, avatarFile: field.value }} size={112} />
                {field.value !== null && (
                    <IconButton
                        icon="close"
                        label={t('photos.remove')}
                        onPress={() => field.onChange(null)}
                        style={styles.remove}
                        testID="photo-remove"
                    />
                )}
            </View>
            <PhotoButtons onPick={onPick} busy={copying} testIDPrefix="bird" />
        </>
    );
}

const styles = StyleSheet.create({
    portrait: { alignSelf: 'center' },
    remove: { position: 'absolute', end: -SIZE.target },
});
