import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ReferencePlaceholder } from '@/features/reference/ReferencePlaceholder';
import { useTranslation } from '@/i18n/useTranslation';
import { resolveServerImage } from '@/lib/markdownLinks';
import { useServices, useUserRuntime } from '@/runtime/hooks';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Markdown } from '@/ui/markdown/Markdown';
import { Screen } from '@/ui/Screen';

import { useLocalizedGuide } from './useLocalizedGuide';

export function GuidePageScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { apiBaseUrl } = useServices();
  const textScale = useStore(useUserRuntime().reading.state, (state) => state.textScale);
  const { list, status, retry } = useLocalizedGuide();
  const index = list.findIndex((candidate) => candidate.id === id);
  const page = list[index];
  const nextPage = list[index + 1];

  if (!page) {
    return (
      <Screen title={t('guide.title')}>
        <ReferencePlaceholder status={status} retry={retry} />
        {status === 'ready' && (
          <EmptyState
            title={t('guide.notFound')}
            action={{ label: t('guide.showAll'), onPress: () => router.dismissTo('/guide') }}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen key={page.id} title={page.title}>
      <Markdown
        source={page.body}
        textScale={textScale}
        resolveImage={(path) => resolveServerImage(apiBaseUrl, path)}
      />
      {nextPage && (
        <ListGroup title={t('guide.nextPage')}>
          <ListRow title={nextPage.title} onPress={() => router.replace(`/guide/${nextPage.id}`)} />
        </ListGroup>
      )}
    </Screen>
  );
}
