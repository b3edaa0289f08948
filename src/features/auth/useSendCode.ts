import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import dayjs from 'dayjs';

import { describeApiError } from '@/api/apiError';
import { useAppRuntime } from '@/runtime/hooks';

/** Sends a code to an E.164 number, and resolves to the time at which another may be sent. */
export function useSendCode(): UseMutationResult<number, Error, string> {
  const { publicApi, settings, services } = useAppRuntime();

  async function requestCode(phone: string): Promise<number> {
    try {
      const body = { phone, language: settings.getState().language };
      const { data } = await publicApi.post<{ resendAfterSeconds: number }>('/auth/code', body);
      return data.resendAfterSeconds;
    } catch (error) {
      const { code, retryAfterSeconds = 0 } = describeApiError(error);
      // The earlier code is still valid; on a poor connection only its response was lost.
      if (code === 'resend_too_soon') return retryAfterSeconds;
      throw error;
    }
  }

  return useMutation({
    async mutationFn(phone: string) {
      const waitSeconds = await requestCode(phone);
      return dayjs(services.now()).add(waitSeconds, 'second').valueOf();
    },
  });
}
