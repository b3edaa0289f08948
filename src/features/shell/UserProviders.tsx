import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createQueryClient } from '@/api/queryClient';
import type { UserRuntime } from '@/runtime/createUserRuntime';
import { useAppRuntime, UserRuntimeContext } from '@/runtime/hooks';
import type { Unsubscribe } from '@/services/services';
import { scheduleIdleTask } from '@/ui/scheduleIdleTask';

interface UserProvidersProps {
  user: UserRuntime | null;
  children: ReactNode;
}

export function UserProviders({ user, children }: UserProvidersProps): ReactNode {
  const [signedOutQueryClient] = useState(createQueryClient);

  return (
    <UserRuntimeContext value={user}>
      <QueryClientProvider client={user?.queryClient ?? signedOutQueryClient}>
        {children}
        {user && <BackgroundWork user={user} />}
      </QueryClientProvider>
    </UserRuntimeContext>
  );
}

/** Starts after the first screen is shown, so that sync and downloads do not delay it. */
function BackgroundWork({ user }: { user: UserRuntime }): null {
  const runtime = useAppRuntime();

  useEffect(() => {
    let stopUser: Unsubscribe | undefined;
    const cancelStart = scheduleIdleTask(() => {
      stopUser = runtime.startUser(user);
    });
    return () => {
      cancelStart();
      stopUser?.();
    };
  }, [runtime, user]);

  return null;
}
