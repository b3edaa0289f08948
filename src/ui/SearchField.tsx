import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputProps } from './InputBox';

export function SearchField(inputProps: InputProps): ReactNode {
  const { t } = useTranslation();
  const { value, onChangeText, placeholder = t('common.search') } = inputProps;
  const clearButton = (
    <View style={{ marginRight: -spacing.md }}>
      <IconButton
        variant="plain"
        icon={X}
        label={t('common.clear')}
        onPress={() => onChangeText('')}
      />
    </View>
  );

  return (
    <InputBox
      role="searchbox"
      accessibilityLabel={placeholder}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      {...inputProps}
      placeholder={placeholder}
      font="text"
      leading={<Icon icon={Search} tone="secondary" />}
      trailing={value === '' ? null : clearButton}
    />
  );
}
