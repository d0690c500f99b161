import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DiaryPhoto } from '@/components/DiaryPhoto';
import { ConditionChips, SongChips } from '@/components/HealthChips';
import { PhotoLikes } from '@/components/PhotoLikes';
import { Row } from '@/components/Row';
import { useMessages } from '@/context/MessageContext';
import { useToday } from '@/context/TodayContext';
import { useWords } from '@/context/WordsContext';
import { markDay } from '@/services/diary/entries';
import type { EntryValues, EntryWithPhotos } from '@/types/diary';
import { BLANK_ENTRY } from '@/utils/entry';

interface TodayCardProps {
    birdId: string;
    entry: EntryWithPhotos | null;
    onOpen: () => void;
}

export function TodayCard({ birdId, entry, onOpen }: TodayCardProps): ReactNode {
    const { t, grams, list } = useWords();
    const { showFailure } = useMessages();
    const today = useToday();
    // Shown while they are being stored, so that a quick second tap clears the mark instead of repeating it.
    const [unstored, setUnstored] = useState<Partial<EntryValues>[]>([]);
    const values: EntryValues = Object.assign({}, entry ?? BLANK_ENTRY, ...unstored);

    const mark = async (changes: Partial<EntryValues>): Promise<void> => {
        setUnstored((marks) => [...marks, changes]);
        await markDay(birdId, today, changes).catch((error: unknown) => showFailure(error, t('failure.notSaved')));
        setUnstored((marks) => marks.filter((other) => other !== changes));
    };
    const facts = [
        [t('common.food'), values.foodTenths === null ? '' : grams(values.foodTenths)],
        [t('common.signs'), list(values.signs.map((sign) => t(`signs.${sign}.name`)))],
        [t('common.events'), list(values.events.map((event) => t(`events.${event}.name`)))],
        [t('common.note'), values.note],
    ].filter(([, text]) => text);

    return (
        <Card
            title={t('common.today')}
            link={{
                label: t(entry ? 'diary.editToday' : 'editor.newTitle'),
                onPress: onOpen,
                testID: entry ? 'entry-today' : undefined,
            }}
        >
            <ConditionChips value={values.condition} onChange={(condition) => mark({ condition })} />
            <SongChips value={values.songLevel} onChange={(songLevel) => mark({ songLevel })} />
            {facts.map(([name, text]) => (
                <View accessible key={name}>
                    <AppText bold lowered>
                        {name}
                    </AppText>
                    <AppText numberOfLines={4}>{text}</AppText>
                </View>
            ))}
            {entry?.photos.length ? (
                <Row wraps style={styles.photos}>
                    {entry.photos.map((photo) => (
                        <View key={photo.id} style={styles.frame}>
                            <DiaryPhoto file={photo.file} style={styles.photo} />
                            {photo.shared && <PhotoLikes photoId={photo.id} />}
                        </View>
                    ))}
                </Row>
            ) : null}
        </Card>
    );
}

const styles = StyleSheet.create({
    photos: { alignItems: 'flex-start' },
    frame: { width: '48%', gap: 4 },
    photo: { width: '100%', aspectRatio: 1 },
});
