import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SIZE, SPACE } from '@/constants/layout';
import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';
import { describeFailure } from '@/utils/failure';

import { AppText } from './AppText';
import { Mascot } from './art/Mascot';
import { Button } from './Button';

export function LoadingState(): ReactNode {
    const { colors } = useTheme();
    const { t } = useWords();
    return (
        <View style={styles.centered} testID="loading">
            <ActivityIndicator size="large" color={colors.link} accessibilityLabel={t('common.loading')} />
        </View>
    );
}

interface EmptyStateProps {
    title: string;
    message?: string;
    troubled?: boolean;
    testID?: string;
    /** What to do next: usually a Button. */
    children?: ReactNode;
}

export function EmptyState({ title, message, troubled, testID, children }: EmptyStateProps): ReactNode {
    return (
        <View style={styles.centered} testID={testID}>
            <Mascot mood={troubled ? 'concern' : 'calm'} size={112} />
            <AppText bold centered size="button">
                {title}
            </AppText>
            {message !== undefined && <AppText centered>{message}</AppText>}
            {children}
        </View>
    );
}

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
    title?: string;
    /** Left out, the cause is taken from the error. */
    message?: string;
}

export function ErrorState({ error, onRetry, title, message }: ErrorStateProps): ReactNode {
    const { t } = useWords();
    return (
        <EmptyState
            troubled
            title={title ?? t('failure.title')}
            message={message ?? describeFailure(error, t)}
            testID="error-state"
        >
            <Button label={t('common.retry')} onPress={onRetry} testID="retry" />
        </EmptyState>
    );
}

interface LoadedProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
    children: (data: Data) => ReactNode;
}

/** A query's loading and error states, then its content. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>): ReactNode {
    if (query.error) return <ErrorState error={query.error} onRetry={() => void query.refetch()} />;
    return query.data === undefined ? <LoadingState /> : children(query.data);
}

const styles = StyleSheet.create({
    centered: {
        flexGrow: 1,
        width: '100%',
        maxWidth: SIZE.form,
        alignSelf: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        gap: SPACE.fields,
        padding: SPACE.inset,
    },
});
