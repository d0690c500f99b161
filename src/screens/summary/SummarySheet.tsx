import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BirdAvatar } from '@/components/BirdAvatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ChartLanes } from '@/components/chart/ChartLanes';
import { Figures } from '@/components/chart/Figures';
import { Row } from '@/components/Row';
import { SPACE } from '@/constants/layout';
import { useWords } from '@/context/WordsContext';
import { useChart } from '@/hooks/useChart';
import { useSingleRun } from '@/hooks/useSingleRun';
import { sharePdf } from '@/services/device/printing';
import type { VetRecord } from '@/types/charts';
import type { Bird } from '@/types/diary';
import { summaryPage, summaryTitle } from '@/utils/print/summaryPage';
import { vetSummaryOf } from '@/utils/vetSummary';

import { SectionCard } from './SectionCard';

interface SummarySheetProps {
    bird: Bird;
    record: VetRecord;
}

export function SummarySheet({ bird, record }: SummarySheetProps): ReactNode {
    const words = useWords();
    const { t } = words;
    const chart = useChart(record, bird);
    const { about, dates, figures, sections } = useMemo(() => vetSummaryOf(bird, record, words), [bird, record, words]);
    const pdf = useSingleRun(() => sharePdf(summaryPage(bird, record, words), summaryTitle(bird, record, words)));
    const cards = (areWarnings: boolean): ReactNode =>
        sections
            .filter(({ id }) => (id === 'warnings') === areWarnings)
            .map((section) => <SectionCard key={section.id} section={section} />);
    return (
        <>
            <Card testID="summary-bird">
                <Row gap={SPACE.fields}>
                    <BirdAvatar bird={bird} size={60} />
                    <View style={styles.fill}>
                        <AppText bold size="lead">
                            {bird.name}
                        </AppText>
                        {about !== '' && <AppText size="caption">{about}</AppText>}
                        <AppText quiet size="caption">
                            {dates}
                        </AppText>
                    </View>
                </Row>
                <Figures figures={figures} />
            </Card>
            <Button
                icon="document-text-outline"
                label={t('summary.pdf')}
                busy={pdf.running}
                onPress={() => void pdf.run()}
                testID="summary-pdf"
            />
            {cards(true)}
            <Card title={t('common.weight')}>
                {!chart.weight && <AppText quiet>{t('charts.tooFew')}</AppText>}
                <ChartLanes chart={chart} />
            </Card>
            {cards(false)}
            <AppText centered size="caption">
                {t('summary.caveat')}
            </AppText>
        </>
    );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
