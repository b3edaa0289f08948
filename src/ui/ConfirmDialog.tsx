import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';

import { useTranslation } from '@/i18n/useTranslation';
import { radii, spacing } from '@/theme';

import { Button } from './Button';
import { Card } from './Card';
import { createStyles } from './createStyles';
import { Stack } from './Stack';
import { Text } from './Text';
import type { ConfirmOptions } from './useConfirm';

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const cancelDialog = (): void => onAnswer(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={cancelDialog}
    >
      <ScrollView aria-modal style={styles.backdrop} contentContainerStyle={styles.content}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={cancelDialog}
          style={StyleSheet.absoluteFill}
        />
        <Card gap="lg" padding="lg" testID="confirm-dialog" style={styles.dialog}>
          <Stack gap="xs">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            {message ? <Text tone="secondary">{message}</Text> : null}
          </Stack>
          <Stack>
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => onAnswer(true)}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.cancel')}
              onPress={cancelDialog}
            />
          </Stack>
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 400, borderRadius: radii.result, boxShadow: shadows.result },
}));
