import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/FieldFrame';
import { PhotoButtons } from '@/components/PhotoButtons';
import { Row } from '@/components/Row';
import { SwitchRow } from '@/components/SwitchRow';
import { SPACE } from '@/constants/layout';
import { MAX_PHOTOS } from '@/constants/limits';
import { useWords } from '@/context/WordsContext';
import type { PhotoSource } from '@/services/device/photoPicker';
import { isGalleryConfigured } from '@/services/gallery/config';
import type { EntryForm } from '@/types/entryForm';
import { toggled } from '@/utils/toggled';

import { PhotoTile } from './PhotoTile';

interface PhotosFieldProps {
    control: Control<EntryForm>;
    onPick: (source: PhotoSource) => void;
    copying: boolean;
}

export function PhotosField({ control, onPick, copying }: PhotosFieldProps): ReactNode {
    const { t, outOf } = useWords();
    const { field: photos } = useController({ control, name: 'photos' });
    const { field: share } = useController({ control, name: 'share' });
    const { field: privateIds } = useController({ control, name: 'privatePhotoIds' });
    const count = photos.value.length;

    return (
        <>
            <FieldFrame label={`${t('photos.title')} ${outOf(count, MAX_PHOTOS)}`}>
                {count > 0 && (
                    <Row wraps spread style={styles.grid}>
                        {photos.value.map((photo, index) => (
                            <PhotoTile
                                key={photo.id}
                                photo={photo}
                                number={index + 1}
                                toShare={share.value ? !privateIds.value.includes(photo.id) : undefined}
                                onToggleShare={() => privateIds.onChange(toggled(privateIds.value, photo.id))}
                                onRemove={() => photos.onChange(toggled(photos.value, photo))}
                            />
                        ))}
                    </Row>
                )}
                <PhotoButtons onPick={onPick} busy={copying} disabled={count >= MAX_PHOTOS} testIDPrefix="entry" />
            </FieldFrame>
            {isGalleryConfigured() && (
                <Card flush>
                    <SwitchRow
                        last
                        label={t('photos.shareAll')}
                        detail={t('photos.shareHint')}
                        value={share.value}
                        onChange={share.onChange}
                        testID="entry-share"
                    />
                </Card>
            )}
        </>
    );
}

const styles = StyleSheet.create({ grid: { alignItems: 'flex-start', marginBottom: SPACE.tight } });
