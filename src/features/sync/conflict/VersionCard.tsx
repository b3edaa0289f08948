import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeVersion } from '@/state/recipeConflicts';
import { Badge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

interface VersionCardProps {
  version: RecipeVersion;
  versionNumber: number;
  /** The version that the other screens show until the user chooses. */
  isInUse: boolean;
  onKeep: () => void;
  /** The version's content; a tombstone has none. */
  children: ReactNode;
}

export function VersionCard({
  version,
  versionNumber,
  isInUse,
  onKeep,
  children,
}: VersionCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatter();
  const isDeleted = version.content === null;

  return (
    <Card testID="version-card" stripe={isInUse ? 'accent' : 'info'} gap="md">
      <Row wrap justify="space-between">
        <Stack gap="none">
          <Text role="heading" variant="subheading">
            {t('sync.conflict.version', { versionNumber: formatNumber(versionNumber) })}
          </Text>
          <Text variant="note" tone="secondary">
            {formatDateTime(version.updatedAt)}
          </Text>
        </Stack>
        {isInUse && <Badge tone="info" label={t('sync.conflict.inUse')} />}
      </Row>
      {isDeleted ? (
        <Notice tone="warning" icon={Trash} message={t('sync.conflict.deleted')} />
      ) : (
        children
      )}
      <Button
        variant="secondary"
        icon={isDeleted ? Trash : Check}
        label={t(isDeleted ? 'sync.conflict.keepDeleted' : 'sync.conflict.keep')}
        onPress={onKeep}
      />
    </Card>
  );
}
