import { router } from 'expo-router';

import { useFormatter } from '@/hooks/useFormatter';
import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { appendSuffix } from '@/lib/text';
import { useUserRuntime } from '@/runtime/hooks';
import {
  keepAllVersions,
  keepVersion,
  type RecipeConflict,
  type RecipeVersion,
} from '@/state/recipeConflicts';
import { useConfirm } from '@/ui/useConfirm';
import { useToast } from '@/ui/useToast';

interface ConflictActions {
  keepOne: (version: RecipeVersion) => Promise<void>;
  keepAll: () => void;
}

export function useConflictActions(conflict: RecipeConflict): ConflictActions {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { records } = useUserRuntime().recipes;
  const confirm = useConfirm();
  const showToast = useToast();
  const trySave = useTrySave();

  async function keepOne(version: RecipeVersion): Promise<void> {
    const isDeleted = version.content === null;
    const discardsEdit = conflict.versions.some((other) => other !== version && other.content);
    const isConfirmed =
      !discardsEdit ||
      (await confirm({
        title: t(isDeleted ? 'recipes.detail.deleteTitle' : 'sync.conflict.keepTitle'),
        message: t('sync.conflict.keepMessage'),
        confirmLabel: t(isDeleted ? 'common.delete' : 'sync.conflict.keepConfirm'),
        isDestructive: isDeleted,
      }));
    if (!isConfirmed || !trySave(() => keepVersion(records, conflict, version.content))) return;

    if (isDeleted) router.dismissTo('/');
    else router.dismissTo(`/recipes/${conflict.id}`);
    showToast({ message: t(isDeleted ? 'recipes.detail.deleted' : 'sync.conflict.kept') });
  }

  function nameCopy(name: string, versionNumber: number): string {
    const label = t('sync.conflict.version', { versionNumber: formatNumber(versionNumber) });
    return appendSuffix(name, ` (${label})`, RECIPE_LIMITS.nameLength);
  }

  function keepAll(): void {
    if (!trySave(() => keepAllVersions(records, conflict, nameCopy))) return;
    router.dismissTo('/');
    showToast({ message: t('sync.conflict.keptAll') });
  }

  return { keepOne, keepAll };
}
