import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StandardEntry } from '@/lib/referenceData';
import { spacing } from '@/theme';
import { Badge } from '@/ui/Badge';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { STATUS_ICONS } from '@/ui/tones';
import { Touchable } from '@/ui/Touchable';

import { useEntryTexts } from './useEntryTexts';

const STATUS_TONES = { gmp: 'success', not_permitted: 'danger' } as const;

interface StandardRowProps {
  entry: StandardEntry;
  /** True while the table mixes standards. */
  showsStandard: boolean;
  onPress: (entry: StandardEntry) => void;
}

export function StandardRow({ entry, showsStandard, onPress }: StandardRowProps): ReactNode {
  const { category, insNumbers, maxUse, maxUsePpm, basis, note } = useEntryTexts(entry);
  const details = [insNumbers, basis].filter(Boolean).join(' · ');

  return (
    <Touchable testID="standard-row" onPress={() => onPress(entry)} style={styles.row}>
      <Row align="flex-start" gap="md">
        <Stack flex gap="none">
          <Text variant="bodyStrong">{entry.additive}</Text>
          <Text variant="note">{category}</Text>
          {showsStandard && (
            <Text variant="captionStrong" tone="primary">
              {entry.standard}
            </Text>
          )}
        </Stack>
        <Stack gap="none" align="flex-end" style={styles.maxUse}>
          {entry.status === 'limit' ? (
            <>
              <Text variant="number" tone="info">
                {maxUse}
              </Text>
              <Text variant="numberSmall" tone="secondary">
                {maxUsePpm}
              </Text>
            </>
          ) : (
            <Badge
              label={maxUse}
              tone={STATUS_TONES[entry.status]}
              icon={STATUS_ICONS[STATUS_TONES[entry.status]]}
            />
          )}
        </Stack>
      </Row>
      {[details, note].filter(Boolean).map((text) => (
        <Text key={text} variant="caption" tone="secondary">
          {text}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xxs, paddingVertical: spacing.md },
  maxUse: { maxWidth: '48%' },
});
