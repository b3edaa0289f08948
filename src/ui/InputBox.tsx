import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, type TextInputProps } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { fontFamilies, MIN_TOUCH_SIZE, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { useTheme } from './ThemeProvider';
import { hasMyanmarScript } from './typography';
import { useTypedText } from './useTypedText';

export interface InputProps extends Omit<TextInputProps, 'style' | 'value' | 'onChangeText'> {
  value: string;
  onChangeText: (text: string) => void;
  /** Makes the return key "next" and keeps the keyboard open; focus the following field in it. */
  onNext?: () => void;
  ref?: Ref<TextInput>;
}

interface InputBoxProps extends InputProps {
  font: 'text' | 'number';
  compact?: boolean;
  hasError?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The bordered text input that TextField, NumberField and SearchField share. */
export function InputBox({
  font,
  compact,
  hasError,
  leading,
  trailing,
  onNext,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: InputBoxProps): ReactNode {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  const { value, placeholder = '', multiline, editable = true } = inputProps;
  const typedTextProps = useTypedText(value, inputProps.onChangeText);
  const isMyanmarNumber = font === 'number' && hasMyanmarScript(value || placeholder);

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => inputRef.current?.focus()}
      style={[
        styles.box,
        compact && styles.compactBox,
        !editable && styles.readOnlyBox,
        (isFocused || hasError) && styles.emphasizedBox,
        hasError && styles.invalidBox,
      ]}
    >
      {leading}
      <TextInput
        ref={inputRef}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.text}
        keyboardAppearance={colorScheme}
        returnKeyType={onNext ? 'next' : multiline ? 'default' : 'done'}
        submitBehavior={onNext ? 'submit' : undefined}
        onSubmitEditing={onNext && (() => onNext())}
        // iOS number pads have no return key; React Native adds a toolbar button with this label.
        inputAccessoryViewButtonLabel={
          font === 'number' ? t(onNext ? 'ui.next' : 'common.done') : undefined
        }
        {...inputProps}
        {...typedTextProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          styles[font],
          isMyanmarNumber && styles.myanmarNumber,
          compact && styles.compactInput,
          multiline && styles.multilineInput,
        ]}
      />
      {trailing}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingVertical: 1,
    paddingHorizontal: spacing.md + 1,
    backgroundColor: colors.surface,
    borderRadius: radii.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
  },
  compactBox: { gap: spacing.xs, minHeight: MIN_TOUCH_SIZE, backgroundColor: colors.background },
  readOnlyBox: { backgroundColor: colors.surfaceMuted },
  // The padding shrinks as the border grows, so that the text does not move.
  emphasizedBox: {
    paddingVertical: 0,
    paddingHorizontal: spacing.md,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.onSurface,
  },
  invalidBox: { borderColor: colors.dangerText },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: 0,
    color: colors.onSurface,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  text: { fontFamily: fontFamilies.myanmar, fontSize: 15 },
  number: { fontFamily: fontFamilies.number, fontSize: 20 },
  myanmarNumber: { fontFamily: fontFamilies.myanmarBold, fontSize: 18 },
  compactInput: { fontSize: 17, textAlign: 'right' },
  multilineInput: { minHeight: 132, paddingVertical: spacing.sm, textAlignVertical: 'top' },
}));
