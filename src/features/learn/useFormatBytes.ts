import { useFormatter } from '@/hooks/useFormatter';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

export function useFormatBytes(): (byteCount: number) => string {
  const { formatNumber } = useFormatter();
  return (byteCount) =>
    byteCount < MEGABYTE
      ? `${formatNumber(Math.ceil(byteCount / KILOBYTE))}\u00A0kB`
      : `${formatNumber(byteCount / MEGABYTE, 1)}\u00A0MB`;
}
