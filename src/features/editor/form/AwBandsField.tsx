import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '@/theme';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { FormNumberField } from '@/ui/FormNumberField';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { CONTENT_LIMITS } from '../collections/types';
import type { AwBandText, BoundFieldProps } from './formValues';

export function AwBandsField({ control, name, ...fieldProps }: BoundFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const bands = useFieldArray({
    control: control as unknown as Control<Record<string, AwBandText[]>>,
    name,
  });
  const bandCount = bands.fields.length;

  return (
    <Field {...fieldProps}>
      <Stack gap="sm">
        <Row aria-hidden style={{ paddingRight: MIN_TOUCH_SIZE + spacing.sm }}>
          {['aW', '×'].map((unit) => (
            <Text key={unit} flex variant="captionStrong" tone="secondary">
              {unit}
            </Text>
          ))}
        </Row>
        {bands.fields.map((band, index) => {
          const number = formatNumber(index + 1);
          return (
            <Row key={band.id} align="flex-start">
              <FormNumberField
                flex
                control={control}
                name={`${name}.${index}.maxAw`}
                accessibilityLabel={t('editor.bands.maxAw', { number })}
              />
              <FormNumberField
                flex
                control={control}
                name={`${name}.${index}.factor`}
                accessibilityLabel={t('editor.bands.factor', { number })}
              />
              <IconButton
                variant="plain"
                icon={X}
                label={t('editor.bands.remove', { number })}
                disabled={bandCount === 1}
                onPress={() => bands.remove(index)}
              />
            </Row>
          );
        })}
        <Button
          variant="dashed"
          size="small"
          icon={Plus}
          label={t('editor.bands.add')}
          disabled={bandCount >= CONTENT_LIMITS.bandCount}
          // The last band ends at aW 1, so a new band goes before it.
          onPress={() => bands.insert(bandCount - 1, { maxAw: '', factor: '' })}
        />
      </Stack>
    </Field>
  );
}
