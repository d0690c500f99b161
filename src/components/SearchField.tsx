import type { ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';
import { useWords } from '@/context/WordsContext';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './TextField';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
    label: string;
    value: string;
    onChange: (value: string) => void;
    testID?: string;
}

export function SearchField({ label, value, onChange, testID }: SearchFieldProps): ReactNode {
    const { colors } = useTheme();
    const { t } = useWords();
    return (
        <InputBox
            label={label}
            placeholder={label}
            value={value}
            onChangeText={onChange}
            testID={testID}
            maxLength={MAX_QUERY_LENGTH}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
            leading={<Icon name="search-outline" color={colors.quiet} />}
            trailing={
                value !== '' && (
                    <IconButton
                        icon="close-circle"
                        label={t('common.clear')}
                        color={colors.quiet}
                        onPress={() => onChange('')}
                    />
                )
            }
        />
    );
}
