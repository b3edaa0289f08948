import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { radii, spacing } from '@/theme';

import { createStyles } from '../createStyles';
import { Icon } from '../Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';

/** A quote holds a tip or a warning. */
export function MarkdownQuote({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Row align="flex-start" padding="md" style={styles.quote}>
      <View style={styles.icon}>
        <Icon icon={Lightbulb} tone="warning" />
      </View>
      <Stack flex gap="sm">
        {children}
      </Stack>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { backgroundColor: colors.warningSurface, borderRadius: radii.button },
  icon: { paddingTop: spacing.xs },
}));
