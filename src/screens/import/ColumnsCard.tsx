import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { OptionSheet } from '@/components/OptionSheet';
import { COLUMN_ROLES } from '@/constants/csv';
import { useWords } from '@/context/WordsContext';
import type { ColumnRole, ColumnRoles, LogColumn } from '@/types/csv';
import { withRole } from '@/utils/csv/columnRoles';
import { columnTitle, quoted } from '@/utils/csv/logMessages';

interface ColumnsCardProps {
    columns: LogColumn[];
    roles: ColumnRoles;
    onChange: (roles: ColumnRoles) => void;
}

export function ColumnsCard({ columns, roles, onChange }: ColumnsCardProps): ReactNode {
    const { t } = useWords();
    const [opened, setOpened] = useState<number | null>(null);
    const listed = columns.flatMap((column, index) =>
        column.heading || column.samples.length ? { column, index } : [],
    );
    const nameOf = (role?: ColumnRole | null): string => t(role ? `common.${role}` : 'import.leaveOut');

    return (
        <Card flush title={t('import.columns')}>
            {listed.map(({ column, index }, place) => (
                <ListRow
                    key={index}
                    last={place === listed.length - 1}
                    label={columnTitle(column, index, t)}
                    detail={quoted(column.samples[0] ?? '')}
                    setTo={nameOf(roles[index])}
                    onPress={() => setOpened(index)}
                    testID={`import-column-${index}`}
                />
            ))}
            {opened !== null && (
                <OptionSheet
                    title={t('import.column', { number: opened + 1 })}
                    options={[...COLUMN_ROLES, null].map((value) => ({ value, label: nameOf(value) }))}
                    value={roles[opened]}
                    onChange={(role) => onChange(withRole(roles, opened, role))}
                    onClose={() => setOpened(null)}
                />
            )}
        </Card>
    );
}
