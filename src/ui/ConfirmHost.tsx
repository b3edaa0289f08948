import { useCallback, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog } from './ConfirmDialog';
import { ConfirmContext, type Confirm, type ConfirmOptions } from './useConfirm';

interface ConfirmRequest {
  options: ConfirmOptions;
  resolve: (isConfirmed: boolean) => void;
}

export function ConfirmHost({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<ConfirmRequest | null>(null);

  const confirm = useCallback<Confirm>((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => {
      setRequest((replacedRequest) => {
        replacedRequest?.resolve(false);
        return { options, resolve };
      });
    });
  }, []);

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={resolveRequest} />}
    </ConfirmContext>
  );
}
