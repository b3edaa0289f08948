import { createContext, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetEntry {
  id: string;
  panelProps: SheetPanelProps;
  /** False during the exit animation, in which the sheet keeps its last props. */
  isOpen: boolean;
}

interface SheetActions {
  renderSheet: (id: string, panelProps: SheetPanelProps) => void;
  closeSheet: (id: string) => void;
  removeSheet: (id: string) => void;
}

export const SheetContext = createContext<SheetActions | null>(null);

/** Draws the open sheets above `children`, the latest on top. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [sheets, setSheets] = useState<SheetEntry[]>([]);
  const topSheetId = sheets.filter((sheet) => sheet.isOpen).at(-1)?.id;

  const actions = useMemo<SheetActions>(
    () => ({
      renderSheet: (id, panelProps) =>
        setSheets((current) => upsertSheet(current, { id, panelProps, isOpen: true })),
      closeSheet: (id) =>
        setSheets((current) =>
          current.map((sheet) => (sheet.id === id ? { ...sheet, isOpen: false } : sheet)),
        ),
      removeSheet: (id) => setSheets((current) => current.filter((sheet) => sheet.id !== id)),
    }),
    [],
  );

  return (
    <SheetContext value={actions}>
      <View aria-hidden={topSheetId !== undefined} collapsable={false} style={styles.screens}>
        {children}
      </View>
      {sheets.map(({ id, panelProps, isOpen }) => (
        <SheetPanel
          key={id}
          {...panelProps}
          id={id}
          isOpen={isOpen}
          isTop={id === topSheetId}
          onExited={actions.removeSheet}
        />
      ))}
    </SheetContext>
  );
}

function upsertSheet(sheets: SheetEntry[], entry: SheetEntry): SheetEntry[] {
  if (!sheets.some((sheet) => sheet.id === entry.id)) return [...sheets, entry];
  return sheets.map((sheet) => (sheet.id === entry.id ? entry : sheet));
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
