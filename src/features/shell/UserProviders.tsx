import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createQueryClient } from '@/api/queryClient';
import type { UserRuntime } from '@/runtime/createUserRuntime';
import { useAppRuntime, UserRuntimeContext } from '@/runtime/hooks';
import { DeferredContent } from '@/ui/DeferredContent';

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
        <DeferredContent>{user && <BackgroundWork user={user} />}</DeferredContent>
      </QueryClientProvider>
    </UserRuntimeContext>
  );
}

/** Mounted after the first screen has rendered, so that sync and downloads do not delay it. */
function BackgroundWork({ user }: { user: UserRuntime }): null {
  const runtime = useAppRuntime();
  useEffect(() => runtime.startUser(user), [runtime, user]);
  return null;
}
