import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Mascot } from '@/ui/Mascot';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useQuestionList } from '../queries';

/** The editor menu's entry to the review queue. */
export function ReviewQueueCard(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const totalCount = useQuestionList('review').data?.totalCount;

  return (
    <Card fill="accent" onPress={() => router.push('/editor/review')}>
      <Row gap="md">
        <Mascot expression={totalCount ? 'thinking' : 'welcome'} size={52} />
        <Stack flex gap="none">
          <Text variant="subheading">{t('review.title')}</Text>
          <Text variant="note">
            {totalCount
              ? t('review.waiting', { total: formatNumber(totalCount) })
              : t('review.summary')}
          </Text>
        </Stack>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}
