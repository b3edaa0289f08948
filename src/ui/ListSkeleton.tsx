import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';

import { Card } from './Card';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';
import { useTheme } from './ThemeProvider';

export function ListSkeleton({ count = 4 }: { count?: number }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Stack accessible role="progressbar" aria-label={t('common.loading')} aria-busy>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index} gap="md" style={{ borderColor: colors.divider }}>
          <Skeleton width="55%" height={20} />
          <Skeleton width="85%" height={14} />
        </Card>
      ))}
    </Stack>
  );
}
