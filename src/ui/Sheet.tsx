import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SheetContext } from './SheetHost';
import type { SheetPanelProps } from './SheetPanel';
import { useRequiredContext } from './useRequiredContext';

export interface SheetProps extends SheetPanelProps {
  visible: boolean;
}

/**
 * A bottom sheet for a short task. Its content is mounted only while it is open, and renders in
 * UiProvider: a context that a screen provides (navigation, FormProvider) does not reach it.
 */
export function Sheet({ visible, ...panelProps }: SheetProps): ReactNode {
  return visible ? <SheetPortal {...panelProps} /> : null;
}

function SheetPortal(panelProps: SheetPanelProps): null {
  const id = useId();
  const { renderSheet, closeSheet } = useRequiredContext(SheetContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => closeSheet(id);
  }, [id, closeSheet]);

  useLayoutEffect(() => renderSheet(id, panelProps), [id, panelProps, renderSheet]);

  return null;
}
