import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { Mascot } from '@/ui/Mascot';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { useHasMascotSpace } from './useHasMascotSpace';

const POINTS = [
  { key: 'estimates', icon: FlaskConical },
  { key: 'guarantee', icon: ShieldAlert },
  { key: 'testing', icon: ClipboardCheck },
  { key: 'answers', icon: MessagesSquare },
] as const;

export function DisclaimerText(): ReactNode {
  const { t } = useTranslation();
  const hasMascotSpace = useHasMascotSpace();
  return (
    <>
      <Card fill="accent" padding="lg">
        <Row gap="md">
          <Text flex variant="subheading">
            {t('auth.disclaimer.intro')}
          </Text>
          {hasMascotSpace && <Mascot expression="thinking" size={76} />}
        </Row>
      </Card>
      <Card gap="lg" padding="lg">
        {POINTS.map(({ key, icon }) => (
          <Row key={key} gap="md" align="flex-start">
            <IconTile icon={icon} fill="info" />
            <Stack flex gap="none">
              <Text variant="bodyStrong">{t(`auth.disclaimer.${key}Title`)}</Text>
              <Text variant="note" tone="secondary">
                {t(`auth.disclaimer.${key}Body`)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Card>
    </>
  );
}
