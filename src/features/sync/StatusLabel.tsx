import type { ReactNode } from 'react';

import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { STATUS_STYLES } from './useSyncStatus';

interface StatusLabelProps {
  status: keyof typeof STATUS_STYLES;
  label: string;
  testID?: string;
}

export function StatusLabel({ status, label, testID }: StatusLabelProps): ReactNode {
  const { icon, tone } = STATUS_STYLES[status];
  return (
    <Row gap="xs" testID={testID}>
      <Icon icon={icon} tone={tone} size="small" />
      <Stack flex>
        <Text variant="captionStrong" tone={tone} maxFontSizeMultiplier={1.2}>
          {label}
        </Text>
      </Stack>
    </Row>
  );
}
