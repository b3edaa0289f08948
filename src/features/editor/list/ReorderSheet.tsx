import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState, type ReactNode } from 'react';

import type { EditorCollection } from '@/api/editor';
import { useErrorToast } from '@/hooks/useErrorToast';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';
import { useToast } from '@/ui/useToast';

import { useSaveOrder } from '../useRecords';

interface ReorderSheetProps {
  collection: EditorCollection;
  rows: { id: string; title: string }[];
  onClose: () => void;
}

export function ReorderSheet({ collection, rows, onClose }: ReorderSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const showErrorToast = useErrorToast();
  const showToast = useToast();
  const saveOrder = useSaveOrder(collection);
  const [orderedIds, setOrderedIds] = useState(() => rows.map((row) => row.id));

  // `rows` can change while the sheet is open; a row that a colleague added goes last.
  const getPosition = (id: string): number =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  const orderedRows = [...rows].sort((a, b) => getPosition(a.id) - getPosition(b.id));
  const ids = orderedRows.map((row) => row.id);

  function moveRow(id: string, targetIndex: number): void {
    const otherIds = ids.filter((otherId) => otherId !== id);
    setOrderedIds([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
  }

  function submitOrder(): void {
    saveOrder.mutate(ids, {
      onSuccess: () => {
        showToast({ message: t('common.saved') });
        onClose();
      },
      onError: showErrorToast,
    });
  }

  return (
    <Sheet
      visible
      height="full"
      title={t('editor.reorder.title')}
      isDirty={rows.some((row, index) => row.id !== ids[index])}
      onClose={onClose}
      footer={
        <Button flex label={t('common.save')} loading={saveOrder.isPending} onPress={submitOrder} />
      }
    >
      <ListGroup>
        {orderedRows.map(({ id, title }, index) => (
          <ListRow
            key={id}
            title={title}
            leading={
              <Text variant="number" tone="primary">
                {formatNumber(index + 1)}
              </Text>
            }
            trailing={
              <Row gap="xs">
                <IconButton
                  variant="muted"
                  icon={ArrowUp}
                  label={t('editor.reorder.moveUp', { title })}
                  disabled={index === 0}
                  onPress={() => moveRow(id, index - 1)}
                />
                <IconButton
                  variant="muted"
                  icon={ArrowDown}
                  label={t('editor.reorder.moveDown', { title })}
                  disabled={index === ids.length - 1}
                  onPress={() => moveRow(id, index + 1)}
                />
              </Row>
            }
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
