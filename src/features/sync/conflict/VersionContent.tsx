import Diff from 'lucide-react-native/icons/diff';
import type { ReactNode } from 'react';

import { useTranslation } from '@/i18n/useTranslation';
import type { RecipeContent } from '@/lib/recipe';
import type { RecipeComparison } from '@/lib/recipeDiff';
import { radii, spacing } from '@/theme';
import { createStyles } from '@/ui/createStyles';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';
import { startsWithDigit } from '@/ui/typography';

import { useVersionRows, type VersionRow } from './useVersionRows';

interface VersionContentProps {
  recipe: RecipeContent;
  recipeIndex: number;
  comparison: RecipeComparison;
  /** Without it, only the differences are listed. */
  showsAll: boolean;
}

export function VersionContent({
  recipe,
  recipeIndex,
  comparison,
  showsAll,
}: VersionContentProps): ReactNode {
  const { t } = useTranslation();
  const rows = useVersionRows(recipe, recipeIndex, comparison);
  const isMethodDifferent = comparison.differentFields.includes('method');
  const methodRow = {
    key: 'method',
    label: t('sync.conflict.field.method'),
    value: recipe.method ? '' : undefined,
    isDifferent: isMethodDifferent,
  };

  return (
    <Stack gap="xs">
      {rows
        .filter((row) => showsAll || row.isDifferent)
        .map((row) => (
          <ComparisonRow key={row.key} row={row} />
        ))}
      {(isMethodDifferent || (showsAll && !!recipe.method)) && (
        <ComparisonRow row={methodRow}>
          {recipe.method?.split('\n').map((line, index) => (
            <Text
              key={index}
              variant={comparison.sharedMethodLines.has(line) ? 'note' : 'bodyStrong'}
            >
              {line}
            </Text>
          ))}
        </ComparisonRow>
      )}
    </Stack>
  );
}

function ComparisonRow({ row, children }: { row: VersionRow; children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const value = row.value ?? t('sync.conflict.notSet');
  return (
    <Stack
      gap="none"
      testID={row.isDifferent ? 'different-row' : 'equal-row'}
      style={[styles.row, row.isDifferent && styles.different]}
    >
      <Row wrap gap="none" justify="space-between" style={styles.heading}>
        <Row gap="xs" style={styles.shrink}>
          {row.isDifferent && (
            <Icon icon={Diff} size="small" tone="warning" label={t('sync.conflict.differs')} />
          )}
          <Text style={styles.shrink}>{row.label}</Text>
        </Row>
        <Text
          variant={startsWithDigit(value) ? 'number' : 'bodyStrong'}
          align="right"
          style={styles.value}
        >
          {value}
        </Text>
      </Row>
      {row.details?.map((detail) => (
        <Text key={detail} variant="note">
          {detail}
        </Text>
      ))}
      {children}
    </Stack>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: spacing.xs, paddingHorizontal: spacing.sm, borderRadius: radii.field },
  different: { paddingVertical: spacing.sm, backgroundColor: colors.warningSurface },
  heading: { columnGap: spacing.md },
  shrink: { flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto' },
}));
