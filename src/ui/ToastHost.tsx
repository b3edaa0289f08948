import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast } from './Toast';
import { ToastContext, type ToastActions, type ToastOptions } from './useToast';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

export function ToastHost({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<ToastOptions | null>(null);
  const [fabCount, setFabCount] = useState(0);

  const actions = useMemo<ToastActions>(
    () => ({
      showToast: setToast,
      dismissActionToast: () => setToast((current) => (current?.action ? null : current)),
      registerFab() {
        setFabCount((count) => count + 1);
        return () => setFabCount((count) => count - 1);
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isLong = toast.action !== undefined || toast.tone === 'danger';
    const timer = setTimeout(() => setToast(null), isLong ? LONG_DURATION_MS : SHORT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <Toast
          key={toast.message}
          {...toast}
          isAboveFab={fabCount > 0}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}
