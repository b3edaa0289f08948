import dayjs from 'dayjs';
import { useEffect, useState } from 'react';

import { useServices } from '@/runtime/hooks';

/** The whole seconds until `endTime`. It reads the clock, so time in the SMS app counts too. */
export function useCountdown(endTime: number): number {
  const { now } = useServices();
  const [currentTime, setCurrentTime] = useState(now);

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(now()), 1000);
    return () => clearInterval(timer);
  }, [now]);

  return Math.max(0, Math.ceil(dayjs(endTime).diff(currentTime, 'second', true)));
}
