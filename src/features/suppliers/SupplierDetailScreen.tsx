import { openURL } from 'expo-linking';
import { router, useLocalSearchParams } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import type { Supplier } from '@/api/types';
import { RequestErrorState } from '@/features/reference/RequestErrorState';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { formatPhoneNumber, normalizePhoneNumber } from '@/lib/phoneNumber';
import { AdaptiveRow } from '@/ui/AdaptiveRow';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/useToast';

import { CategoryBadges } from './CategoryBadges';
import { useSuppliers } from './useSuppliers';

export function SupplierDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSuppliers();
  const supplier = query.data?.find((candidate) => candidate.id === id);
  if (supplier) return <SupplierDetail supplier={supplier} />;

  return (
    <Screen title={t('suppliers.detailTitle')}>
      {query.isPending && <ListSkeleton count={2} />}
      {query.isError && <RequestErrorState query={query} offlineMessage={t('suppliers.offline')} />}
      {query.isSuccess && (
        <EmptyState
          title={t('suppliers.notFound')}
          action={{ label: t('suppliers.showAll'), onPress: () => router.dismissTo('/suppliers') }}
        />
      )}
    </Screen>
  );
}

function SupplierDetail({ supplier }: { supplier: Supplier }): ReactNode {
  const { t } = useTranslation();
  const { formatDigits } = useFormatter();
  const showToast = useToast();
  const phoneNumber = formatDigits(formatPhoneNumber(supplier.contact));
  const isMobile = normalizePhoneNumber(supplier.contact) !== null;

  function openContact(scheme: 'tel' | 'sms'): void {
    openURL(`${scheme}:${supplier.contact}`).catch(() =>
      showToast({ message: t('suppliers.contactFailed', { phoneNumber }), tone: 'danger' }),
    );
  }

  return (
    <Screen
      title={t('suppliers.detailTitle')}
      footer={
        <AdaptiveRow>
          <Button
            flex
            icon={Phone}
            label={t('suppliers.call')}
            onPress={() => openContact('tel')}
          />
          {isMobile && (
            <Button
              flex
              variant="secondary"
              icon={MessageSquare}
              label={t('suppliers.message')}
              onPress={() => openContact('sms')}
            />
          )}
        </AdaptiveRow>
      }
    >
      <Card fill="info" padding="lg">
        <Text role="heading" variant="heading">
          {supplier.name}
        </Text>
        <CategoryBadges categories={supplier.categories} tone="outlined" />
      </Card>
      <Card gap="xs">
        <Text role="heading" variant="label" tone="secondary">
          {t('suppliers.products')}
        </Text>
        <Text selectable>{supplier.products}</Text>
      </Card>
      <ListGroup>
        <ListRow icon={MapPin} title={supplier.city} subtitle={supplier.address ?? undefined} />
        <ListRow icon={Phone} title={phoneNumber} />
      </ListGroup>
      <Text variant="caption" tone="secondary" align="center">
        {t('suppliers.notEndorsed')}
      </Text>
    </Screen>
  );
}
