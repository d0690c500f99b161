import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BirdAvatar } from '@/components/BirdAvatar';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { SIZE, SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import type { InspectedBackup } from '@/services/backup/readBackup';
import { dayOf } from '@/utils/days';

interface BackupContentsProps {
    backup: InspectedBackup;
}

export function BackupContents({ backup: { head, records, photoCount } }: BackupContentsProps): ReactNode {
    const { t, day, list } = useWords();
    return (
        <Card
            title={t('restore.holds', { day: day(dayOf(new Date(head.createdAt)), 'full') })}
            testID="restore-contents"
        >
            <AppText size="label">
                {list([t('common.records', { count: head.entryCount }), t('restore.photos', { count: photoCount })])}
            </AppText>
            {head.birds.map(({ id, name, speciesId }) => {
                const own = records.get(id);
                return (
                    <Row key={id} gap={SPACE.fields}>
                        <BirdAvatar bird={{ speciesId }} size={SIZE.target} />
                        <View style={styles.words}>
                            <AppText bold>{name}</AppText>
                            <AppText quiet size="caption">
                                {t('common.records', { count: own?.count ?? 0 })}
                                {own && `\n${day(own.from, 'full')}`}
                                {own && own.count > 1 && ` – ${day(own.to, 'full')}`}
                            </AppText>
                        </View>
                    </Row>
                );
            })}
        </Card>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
