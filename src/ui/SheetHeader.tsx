import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type LayoutChangeEvent } from 'react-native';

import { GUTTER, radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useRequiredContext } from './useRequiredContext';

interface SheetHeaderValue {
  title: string;
  subtitle?: string;
  onClose: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** BottomSheet instantiates its handle itself, so the header's values arrive by context. */
export const SheetHeaderContext = createContext<SheetHeaderValue | null>(null);

/** The draggable top of a sheet. */
export function SheetHeader(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, subtitle, onClose, onLayout } = useRequiredContext(SheetHeaderContext);

  return (
    <View onLayout={onLayout} style={styles.header}>
      <View style={styles.grabber} />
      <Row gap="md">
        <Stack flex gap="none">
          <Text role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" tone="secondary" numberOfLines={2}>
              {subtitle}
            </Text>
          ) : null}
        </Stack>
        <IconButton variant="muted" icon={X} label={t('common.close')} onPress={onClose} />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.sm,
  },
  grabber: {
    alignSelf: 'center',
    width: 46,
    height: 5,
    backgroundColor: colors.fieldBorder,
    borderRadius: radii.pill,
  },
}));
