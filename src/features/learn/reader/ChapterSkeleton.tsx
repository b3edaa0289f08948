import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { Skeleton } from '@/ui/Skeleton';
import { Stack } from '@/ui/Stack';

const LAST_LINE_WIDTHS = ['45%', '70%', '30%'] as const;

/** A title and paragraphs, in the layout of the chapter that is loading. */
export function ChapterSkeleton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack accessible gap="xl" role="progressbar" aria-label={t('common.loading')} aria-busy>
      <Skeleton width="60%" height={32} />
      {LAST_LINE_WIDTHS.map((width) => (
        <Stack key={width}>
          <Skeleton />
          <Skeleton />
          <Skeleton />
          <Skeleton width={width} />
        </Stack>
      ))}
    </Stack>
  );
}
