import Scale from 'lucide-react-native/icons/scale';
import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { Recipe } from '@/lib/recipe';
import { Button } from '@/ui/Button';

import { ScaleSheet } from './ScaleSheet';

export function ScaleButton({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button flex icon={Scale} label={t('scale.title')} onPress={() => setIsOpen(true)} />
      {isOpen && <ScaleSheet recipe={recipe} onClose={() => setIsOpen(false)} />}
    </>
  );
}
