import { useState, type ReactElement, type ReactNode } from 'react';

import type { QuestionScope } from '@/api/questions';
import { QueryPlaceholder } from '@/features/reference/QueryPlaceholder';
import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';
import { List } from '@/ui/List';
import { ListSkeleton } from '@/ui/ListSkeleton';
import { Stack } from '@/ui/Stack';

import type { QuestionListQuery } from './queries';
import { QuestionCard } from './QuestionCard';
import { RefreshErrorNotice } from './RefreshErrorNotice';

interface QuestionListProps {
  query: QuestionListQuery;
  scope: QuestionScope;
  emptyState: ReactElement;
  notice?: ReactNode;
  hasFab?: boolean;
}

export function QuestionList(props: QuestionListProps): ReactNode {
  const { query, scope, emptyState, notice, hasFab } = props;
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const questions = query.data?.items ?? [];
  const isStale = questions.length > 0 && query.isError;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  function renderPlaceholder(): ReactElement {
    if (query.isSuccess) return emptyState;
    return <QueryPlaceholder query={query} offlineMessage={t('questions.needsConnection')} />;
  }

  return (
    <List
      data={questions}
      keyExtractor={(question) => question.id}
      renderItem={({ item }) => <QuestionCard question={item} scope={scope} />}
      hasFab={hasFab}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        notice || isStale ? (
          <Stack gap="md" style={{ marginBottom: spacing.md }}>
            {isStale && <RefreshErrorNotice query={query} />}
            {notice}
          </Stack>
        ) : null
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={query.isFetchingNextPage ? <ListSkeleton /> : null}
      ListFooterComponentStyle={{ paddingTop: spacing.md }}
    />
  );
}
