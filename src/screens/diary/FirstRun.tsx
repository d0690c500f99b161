import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Mascot } from '@/components/art/Mascot';
import { Button } from '@/components/Button';
import { Rise } from '@/components/Rise';
import { Screen, ScreenScroll } from '@/components/Screen';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import { usePickFile } from '@/hooks/usePickFile';

export function FirstRun(): ReactNode {
    const { t } = useWords();
    const navigation = useNavigation();
    const pickFileProps = usePickFile('Restore');
    const { height } = useWindowDimensions();
    return (
        <Screen glow="pair" testID="first-run">
            <ScreenScroll form>
                <Rise style={styles.welcome}>
                    <Mascot mood="cheer" size={Math.min(220, height / 4)} />
                    <AppText bold centered lowered size="title" role="heading">
                        {t('firstRun.title')}
                    </AppText>
                    <AppText centered size="label">
                        {t('firstRun.promise')}
                    </AppText>
                    <AppText centered size="caption">
                        {t('firstRun.privacy')}
                    </AppText>
                </Rise>
                <View style={styles.actions}>
                    <Button
                        icon="add"
                        label={t('common.addBird')}
                        onPress={() => navigation.navigate('BirdForm')}
                        testID="add-bird"
                    />
                    <Button small kind="plain" label={t('restore.title')} {...pickFileProps} testID="restore-pick" />
                </View>
            </ScreenScroll>
        </Screen>
    );
}

const styles = StyleSheet.create({
    welcome: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.fields },
    actions: { gap: SPACE.tight },
});
