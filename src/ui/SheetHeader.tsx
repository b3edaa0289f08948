import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { GUTTER, OUTLINE_WIDTH, radii, spacing } from '@/theme';

import { createStyles } from './createStyles';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({ title, subtitle, onClose }: SheetHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.header}>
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
    paddingTop: spacing.md - OUTLINE_WIDTH,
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
