import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';

import type { ChipOption } from './ChipGroup';
import { Icon } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SelectOption<Value> extends ChipOption<Value> {
  subtitle?: string;
}

export interface OptionSheetProps<Value> extends Pick<SheetProps, 'visible' | 'title' | 'onClose'> {
  options: readonly SelectOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** A single choice from a short list. Choosing closes the sheet. */
export function OptionSheet<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {options.map((option) => (
          <ListRow
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.subtitle}
            icon={option.icon}
            trailing={option.value === value ? <Icon icon={Check} tone="success" /> : null}
            onPress={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
