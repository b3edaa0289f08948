import { router } from 'expo-router';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { DisclaimerLine } from '@/features/estimates/DisclaimerLine';
import { translateCitation } from '@/features/standards/translateCitation';
import { useFormatter } from '@/hooks/useFormatter';
import { useStandards } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { useServices } from '@/runtime/hooks';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Mascot } from '@/ui/Mascot';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

const STORED_DATA = ['phone', 'server', 'questions', 'deletion'] as const;
const DATA_SOURCES = ['water', 'ph', 'estimates', 'book'] as const;

export function AboutScreen(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const { formatDigits } = useFormatter();
  const versionsByStandard = new Map<string, Set<string>>();
  for (const { standard, sourceVersion } of useStandards().list) {
    versionsByStandard.set(standard, new Set(versionsByStandard.get(standard)).add(sourceVersion));
  }

  return (
    <Screen title={t('about.title')}>
      <Card fill="accent" padding="lg">
        <Row gap="lg">
          <Mascot size={80} />
          <Stack flex gap="xs" align="flex-start">
            <Text variant="title">{t('common.appName')}</Text>
            <Badge
              tone="outlined"
              label={t('about.version', { version: formatDigits(appVersion) })}
            />
          </Stack>
        </Row>
        <Text>{t('about.purpose')}</Text>
      </Card>
      <ListGroup title={t('about.storedDataTitle')}>
        {STORED_DATA.map((key) => (
          <ListRow
            key={key}
            title={t(`about.storedData.${key}.title`)}
            subtitle={formatDigits(t(`about.storedData.${key}.text`))}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('about.sourcesTitle')}>
        {DATA_SOURCES.map((key) => (
          <ListRow
            key={key}
            title={t(`about.sources.${key}.title`)}
            subtitle={t(`about.sources.${key}.text`)}
          />
        ))}
        {[...versionsByStandard].map(([standard, versions]) => (
          <ListRow
            key={standard}
            title={standard}
            subtitle={t('about.additiveLimits', {
              versions: translateCitation([...versions].join('; '), t),
            })}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Scale}
          title={t('about.licenses')}
          onPress={() => router.push('/about/licenses')}
        />
      </ListGroup>
      <DisclaimerLine />
    </Screen>
  );
}
