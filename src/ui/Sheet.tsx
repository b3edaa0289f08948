import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { SheetContext } from './SheetHost';
import type { SheetPanelProps } from './SheetPanel';
import { useRequiredContext } from './useRequiredContext';
import { ToastContext } from './useToast';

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
  const { dismissActionToast } = useRequiredContext(ToastContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    // The action would cover one of this sheet's controls, and a press there would run it.
    dismissActionToast();
    return () => closeSheet(id);
  }, [id, closeSheet, dismissActionToast]);

  useLayoutEffect(() => renderSheet(id, panelProps), [id, panelProps, renderSheet]);

  return null;
}
