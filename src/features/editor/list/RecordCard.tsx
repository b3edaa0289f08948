import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconTile } from '@/ui/IconTile';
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
      <Row gap="md">
        {summary.icon && <IconTile icon={summary.icon} fill="info" />}
        <Stack flex gap="xxs">
          <Text variant="bodyStrong">{summary.title}</Text>
          <Row>
            <Text flex variant="caption" tone="secondary">
              {summary.subtitle}
            </Text>
            {summary.badge && <Badge {...summary.badge} />}
          </Row>
        </Stack>
        <Icon icon={ChevronRight} />
      </Row>
    </Card>
  );
}
