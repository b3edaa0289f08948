import { router, useLocalSearchParams } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useTranslation } from '@/i18n/useTranslation';
import { compareRecipes } from '@/lib/recipeDiff';
import { useUserRuntime } from '@/runtime/hooks';
import type { RecipeConflict } from '@/state/recipeConflicts';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroup } from '@/ui/ListGroup';
import { Screen } from '@/ui/Screen';
import { SwitchRow } from '@/ui/SwitchRow';
import { Text } from '@/ui/Text';

import { useConflictActions } from './useConflictActions';
import { VersionCard } from './VersionCard';
import { VersionContent } from './VersionContent';

export function ConflictScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { records } = useUserRuntime().recipes;
  const versions = useStore(records.state, () => records.read(id)?.revisions);
  if (versions && versions.length > 1) return <VersionChooser conflict={{ id, versions }} />;

  return (
    <Screen title={t('sync.conflict.title')}>
      <EmptyState
        expression="welcome"
        title={t('sync.conflict.resolvedTitle')}
        message={t('sync.conflict.resolvedMessage')}
        action={{ label: t('recipes.detail.backToList'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

function VersionChooser({ conflict }: { conflict: RecipeConflict }): ReactNode {
  const { t } = useTranslation();
  const { keepOne, keepAll } = useConflictActions(conflict);
  const [showsAll, setShowsAll] = useState(false);

  // Edits come first, so that an edit's index here is its index in the comparison.
  const edits = conflict.versions.filter((version) => version.content !== null);
  const tombstones = conflict.versions.filter((version) => version.content === null);
  const recipes = edits.flatMap((version) => version.content ?? []);
  const comparison = compareRecipes(recipes);
  const hasSeveralEdits = edits.length > 1;

  return (
    <Screen
      title={t('sync.conflict.title')}
      footer={
        hasSeveralEdits && (
          <Button label={t('sync.conflict.keepAll')} icon={Copy} onPress={keepAll} />
        )
      }
    >
      <Text tone="secondary">
        {t(hasSeveralEdits ? 'sync.conflict.intro' : 'sync.conflict.deletedIntro', {
          name: recipes[0]?.name,
        })}
      </Text>
      {hasSeveralEdits && (
        <ListGroup>
          <SwitchRow title={t('sync.conflict.showAll')} value={showsAll} onChange={setShowsAll} />
        </ListGroup>
      )}
      {[...edits, ...tombstones].map((version, index) => (
        <VersionCard
          key={version.id}
          version={version}
          versionNumber={index + 1}
          isInUse={index === 0}
          onKeep={() => keepOne(version)}
        >
          {version.content && (
            <VersionContent
              recipe={version.content}
              recipeIndex={index}
              comparison={comparison}
              showsAll={showsAll || !hasSeveralEdits}
            />
          )}
        </VersionCard>
      ))}
    </Screen>
  );
}
