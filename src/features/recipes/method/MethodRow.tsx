import { router } from 'expo-router';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { Recipe } from '@/lib/recipe';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { RecipeTiles } from '../detail/RecipeTiles';
import { MethodSteps } from './MethodSteps';

/** Opens the recipe's method, or the editor's method field while there is none. */
export function MethodRow({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { id, name, method } = recipe;
  const [isOpen, setIsOpen] = useState(false);

  function editMethod(): void {
    setIsOpen(false);
    router.push(`/recipes/${id}/edit?focus=method`);
  }

  return (
    <>
      <ListRow
        icon={NotebookText}
        title={t('method.title')}
        subtitle={t(method ? 'method.read' : 'method.add')}
        onPress={method ? () => setIsOpen(true) : editMethod}
      />
      {isOpen && method && (
        <Sheet
          visible
          height="full"
          title={t('method.title')}
          subtitle={name}
          onClose={() => setIsOpen(false)}
          footer={
            <Button
              variant="secondary"
              icon={Pencil}
              label={t('method.edit')}
              onPress={editMethod}
            />
          }
        >
          <RecipeTiles recipe={recipe} />
          <MethodSteps method={method} />
        </Sheet>
      )}
    </>
  );
}
