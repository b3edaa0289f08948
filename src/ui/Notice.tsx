import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '@/theme';

import type { ButtonAction } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';
import { useTheme } from './ThemeProvider';
import { STATUS_ICONS, type StatusTone } from './tones';
import { Touchable } from './Touchable';

interface NoticeProps {
  message: string;
  title?: string;
  tone?: StatusTone;
  icon?: IconComponent;
  /** Replaces the icon, for example with a small Mascot. */
  leading?: ReactNode;
  action?: Pick<ButtonAction, 'label' | 'onPress'>;
  testID?: string;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon = STATUS_ICONS[tone],
  leading,
  action,
  testID,
}: NoticeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap="md"
      testID={testID}
      style={[styles.notice, { backgroundColor: colors[`${tone}Surface`] }]}
    >
      {leading ?? <Icon icon={icon} tone={tone} />}
      <Stack flex gap="none">
        {title ? <Text variant="bodyStrong">{title}</Text> : null}
        <Text variant="note" role={tone === 'danger' ? 'alert' : undefined} aria-live="polite">
          {message}
        </Text>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="chip" tone="primary">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingVertical: 10, paddingHorizontal: spacing.md, borderRadius: radii.button },
  // The touch target overlaps the surrounding space instead of adding to it.
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', marginVertical: -spacing.sm },
});
