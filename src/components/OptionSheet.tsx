import type { ReactNode } from 'react';

import type { Bird } from '@/types/diary';
import type { Translate } from '@/types/words';

import { BirdAvatar } from './BirdAvatar';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';

export interface Option<Value> extends Pick<
    ListRowProps,
    'label' | 'detail' | 'picture' | 'icon' | 'accessibilityLanguage' | 'testID'
> {
    value: Value;
}

interface OptionSheetProps<Value> {
    title: string;
    options: Option<Value>[];
    value: Value | undefined;
    onChange: (value: Value) => void;
    onClose: () => void;
    /** Under the options. */
    children?: ReactNode;
}

export function OptionSheet<Value>({
    title,
    options,
    value,
    onChange,
    onClose,
    children,
}: OptionSheetProps<Value>): ReactNode {
    return (
        <Sheet title={title} onClose={onClose}>
            {options.map(({ value: offered, ...row }, index) => (
                <ListRow
                    {...row}
                    key={index}
                    last={index === options.length - 1}
                    chosen={offered === value}
                    onPress={() => {
                        onChange(offered);
                        onClose();
                    }}
                />
            ))}
            {children}
        </Sheet>
    );
}

export function birdOptions(birds: Bird[], t: Translate): Option<string>[] {
    return birds.map((bird) => ({
        value: bird.id,
        label: bird.name,
        detail: t(bird.archived ? 'birds.archived' : `species.${bird.speciesId ?? 'other'}`),
        picture: <BirdAvatar bird={bird} size={36} />,
    }));
}
