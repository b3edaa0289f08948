import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { OptionSheet, type OptionSheetProps } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps<Value>
  extends FieldProps, Pick<OptionSheetProps<Value>, 'options' | 'value' | 'onChange'> {
  label: string;
  placeholder?: string;
  testID?: string;
}

export function SelectField<Value extends string | number | null>({
  options,
  value,
  onChange,
  placeholder,
  testID,
  ...fieldProps
}: SelectFieldProps<Value>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);
  const text = selectedOption?.label ?? placeholder ?? t('ui.select');

  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={fieldProps.label}
        aria-valuetext={text}
        testID={testID}
        onPress={() => setIsOpen(true)}
        style={[styles.box, fieldProps.error ? styles.invalidBox : null]}
      >
        <Text flex tone={selectedOption ? 'default' : 'secondary'}>
          {text}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      <OptionSheet
        visible={isOpen}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  invalidBox: { borderWidth: OUTLINE_WIDTH, borderColor: colors.dangerText },
}));
