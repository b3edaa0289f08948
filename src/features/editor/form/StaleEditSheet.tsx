import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import type { FieldSpec } from '../collections/types';
import { describeChange } from './describeChange';
import { isSameValue, type FormValues } from './formValues';

interface StaleEditSheetProps {
  visible: boolean;
  fields: FieldSpec[];
  baseValues: FormValues;
  latestValues: FormValues;
  onKeepTyped: () => void;
  onUseLatest: () => void;
  onClose: () => void;
}

/** Shows what a colleague changed after this form was opened. */
export function StaleEditSheet({
  visible,
  fields,
  baseValues,
  latestValues,
  onKeepTyped,
  onUseLatest,
  onClose,
}: StaleEditSheetProps): ReactNode {
  const { t } = useTranslation();
  const changes = fields
    .filter(({ name }) => !isSameValue(baseValues[name], latestValues[name]))
    .map((field) => ({
      name: field.name,
      ...describeChange(field, baseValues[field.name], latestValues[field.name], t),
    }));

  return (
    <Sheet
      visible={visible}
      title={t('editor.stale.title')}
      onClose={onClose}
      footer={
        <Stack flex gap="sm">
          <Button label={t('editor.stale.keepTyped')} onPress={onKeepTyped} />
          <Button variant="ghost" label={t('editor.stale.useLatest')} onPress={onUseLatest} />
        </Stack>
      }
    >
      <Notice tone="warning" message={t('editor.stale.message')} />
      {changes.map(({ name, removedLines, addedLines }) => (
        <Card key={name} gap="xs">
          <Text variant="label" tone="secondary">
            {t(`editor.fields.${name}`)}
          </Text>
          <ChangedLines lines={removedLines} kind="removed" />
          <ChangedLines lines={addedLines} kind="added" />
        </Card>
      ))}
    </Sheet>
  );
}

function ChangedLines({ lines, kind }: { lines: string[]; kind: 'added' | 'removed' }): ReactNode {
  const { t } = useTranslation();
  if (lines.length === 0) return null;

  const text = lines.join('\n');
  const tone = kind === 'added' ? 'success' : 'secondary';
  return (
    <Row>
      <Icon icon={kind === 'added' ? Plus : Minus} size="small" tone={tone} />
      <Text flex selectable tone={tone} aria-label={t(`editor.stale.${kind}`, { text })}>
        {text}
      </Text>
    </Row>
  );
}
