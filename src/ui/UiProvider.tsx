import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ConfirmHost } from './ConfirmHost';
import { SheetHost } from './SheetHost';
import { ToastHost } from './ToastHost';

/** Hosts the overlays. Sheet content sees only the contexts that are provided above this. */
export function UiProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ConfirmHost>
          <ToastHost>
            <SheetHost>{children}</SheetHost>
          </ToastHost>
        </ConfirmHost>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
