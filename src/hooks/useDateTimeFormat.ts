import dayjs from 'dayjs';

import { useFormatter } from './useFormatter';

/** Returns the function that writes a moment in the phone's time zone and the user's digits. */
export function useDateTimeFormat(): (moment: string | number) => string {
  const { formatDigits } = useFormatter();
  return (moment) => formatDigits(dayjs(moment).format('D/M/YYYY · HH:mm'));
}
