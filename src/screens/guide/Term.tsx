import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';

interface TermProps {
    picture: ReactNode;
    name: string;
    hint: string;
}

/** A sign or a score, with how to recognise it. */
export function Term({ picture, name, hint }: TermProps): ReactNode {
    return (
        <Row accessible gap={SPACE.fields}>
            <View aria-hidden>{picture}</View>
            <View style={styles.words}>
                <AppText bold>{name}</AppText>
                <AppText size="caption">{hint}</AppText>
            </View>
        </Row>
    );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
