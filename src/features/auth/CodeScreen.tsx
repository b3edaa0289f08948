import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { normalizePhoneNumber } from '@/lib/phoneNumber';

import { CodeForm } from './CodeForm';

export function CodeScreen(): ReactNode {
  const params = useLocalSearchParams<{ phone?: string; resendAt?: string }>();
  const phone = normalizePhoneNumber(String(params.phone));

  if (!phone) return <Redirect href="/welcome" />;
  return <CodeForm key={phone} phone={phone} firstResendAt={Number(params.resendAt) || 0} />;
}
