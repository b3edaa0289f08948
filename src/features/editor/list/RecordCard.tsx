import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import type { RecordSummary } from '../collections/types';

interface RecordCardProps {
  summary: RecordSummary;
  onPress: () => void;
}

export function RecordCard({ summary, onPress }: RecordCardProps): ReactNode {
  return (
    <Card onPress={onPress}>
      <Row>
        <Stack flex gap="xxs">
          <Text variant="bodyStrong">{summary.title}</Text>
          <Row wrap justify="space-between">
            <Text variant="caption" tone="secondary">
              {summary.subtitle}
            </Text>
            {summary.value ? <Badge label={summary.value} tone="info" /> : null}
          </Row>
        </Stack>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}
