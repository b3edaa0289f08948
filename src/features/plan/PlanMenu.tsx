import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { ActionSheet } from '@/ui/ActionSheet';
import { IconButton } from '@/ui/IconButton';
import { useConfirm } from '@/ui/useConfirm';

export function PlanMenu(): ReactNode {
  const { t } = useTranslation();
  const { plan } = useUserRuntime();
  const confirm = useConfirm();
  const trySave = useTrySave();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmAction(action: 'restart' | 'clear'): Promise<void> {
    const isConfirmed = await confirm({
      title: t(`plan.${action}.title`),
      message: t(`plan.${action}.message`),
      confirmLabel: t(`plan.${action}.label`),
      isDestructive: action === 'clear',
    });
    if (isConfirmed) trySave(plan[action]);
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.more')} onPress={() => setIsOpen(true)} />
      <ActionSheet
        visible={isOpen}
        title={t('plan.title')}
        actions={[
          {
            icon: RotateCcw,
            label: t('plan.restart.label'),
            onPress: () => void confirmAction('restart'),
          },
          {
            icon: Trash,
            label: t('plan.clear.label'),
            isDestructive: true,
            onPress: () => void confirmAction('clear'),
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
