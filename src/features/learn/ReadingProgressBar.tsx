import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { ProgressBar } from '@/ui/ProgressBar';

export function ReadingProgressBar({ chapterId }: { chapterId: string }): ReactNode {
  const { t } = useTranslation();
  const progress = useStore(
    useUserRuntime().reading.state,
    (state) => state.positionsById[chapterId]?.progress ?? 0,
  );
  return <ProgressBar progress={progress} label={t('learn.readingProgress')} />;
}
