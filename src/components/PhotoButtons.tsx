import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';

import { Button } from './Button';
import { Row } from './Row';

const SOURCES = [
    { source: 'camera', icon: 'camera-outline' },
    { source: 'library', icon: 'images-outline' },
] as const;

interface PhotoButtonsProps {
    onPick: (source: 'camera' | 'library') => void;
    busy: boolean;
    disabled?: boolean;
    testIDPrefix: string;
}

export function PhotoButtons({ onPick, busy, disabled, testIDPrefix }: PhotoButtonsProps): ReactNode {
    const { t } = useWords();
    return (
        <Row wraps gap={SPACE.fields}>
            {SOURCES.map(({ source, icon }) => (
                <Button
                    key={source}
                    busy={busy}
                    disabled={busy || disabled}
                    small
                    kind="plain"
                    icon={icon}
                    label={t(`photos.${source}`)}
                    onPress={() => onPick(source)}
                    style={styles.half}
                    testID={`${testIDPrefix}-${source}`}
                />
            ))}
        </Row>
    );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, minWidth: '45%' } });
