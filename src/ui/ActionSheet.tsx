import type { ReactNode } from 'react';

import type { IconComponent } from './Icon';
import { ListGroup } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  subtitle?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

interface ActionSheetProps extends Pick<SheetProps, 'visible' | 'title' | 'subtitle' | 'onClose'> {
  actions: readonly SheetAction[];
}

/** A menu. It calls `onClose` and then the chosen action, which may open another sheet. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <ListGroup>
        {actions.map(({ label, isDestructive, onPress, ...rowProps }) => (
          <ListRow
            key={label}
            {...rowProps}
            title={label}
            tone={isDestructive ? 'danger' : 'default'}
            chevron={false}
            onPress={() => {
              sheetProps.onClose();
              onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
