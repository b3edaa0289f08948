import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { createQueryClient } from '@/api/queryClient';
import type { UserRuntime } from '@/runtime/createUserRuntime';
import { useAppRuntime, UserRuntimeContext } from '@/runtime/hooks';

interface UserProvidersProps {
  user: UserRuntime | null;
  children: ReactNode;
}

export function UserProviders({ user, children }: UserProvidersProps): ReactNode {
  const runtime = useAppRuntime();
  const [signedOutQueryClient] = useState(createQueryClient);

  // Background work starts in an effect, so that it never delays the first screen.
  useEffect(() => (user ? runtime.startUser(user) : undefined), [runtime, user]);

  return (
    <UserRuntimeContext value={user}>
      <QueryClientProvider client={user?.queryClient ?? signedOutQueryClient}>
        {children}
      </QueryClientProvider>
    </UserRuntimeContext>
  );
}
