import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Question } from '@/api/questions';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { OUTLINE_WIDTH, radii, spacing } from '@/theme';
import { Card } from '@/ui/Card';
import { createStyles } from '@/ui/createStyles';
import { Field } from '@/ui/Field';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/Row';
import { Stack } from '@/ui/Stack';
import { Text } from '@/ui/Text';

import { STATUS_STYLES } from './StatusBadge';
import { createTimelineSteps, type TimelineStep } from './timelineSteps';

const MARKER_SIZE = 32;

export function StatusTimeline({ question }: { question: Question }): ReactNode {
  const { t } = useTranslation();
  const steps = createTimelineSteps(question);
  return (
    <Field label={t('questions.timeline.title')}>
      <Card gap="none" testID="status-timeline">
        {steps.map((step, index) => (
          <StepRow key={step.status} step={step} isLast={index === steps.length - 1} />
        ))}
      </Card>
    </Field>
  );
}

function StepRow({ step, isLast }: { step: TimelineStep; isLast: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const styles = useStyles();
  const { status, state, reachedAt } = step;
  const doneIcon = status === 'rejected' ? X : Check;
  const isUpcoming = state === 'upcoming';

  return (
    <Row gap="md" align="stretch">
      <Stack gap="none" align="center">
        <View style={[styles.marker, styles[state], status === 'rejected' && styles.rejected]}>
          <Icon
            icon={state === 'done' ? doneIcon : STATUS_STYLES[status].icon}
            size="small"
            tone={isUpcoming ? 'secondary' : 'onFill'}
            label={t(`questions.timeline.${state}`)}
          />
        </View>
        {!isLast && <View style={[styles.line, state === 'done' && styles.doneLine]} />}
      </Stack>
      <Row
        flex
        wrap
        gap="none"
        justify="space-between"
        style={[styles.texts, isLast && styles.lastTexts]}
      >
        <Text
          variant={isUpcoming ? 'body' : 'bodyStrong'}
          tone={isUpcoming ? 'secondary' : 'default'}
        >
          {t(`questions.timeline.steps.${status}`)}
        </Text>
        {reachedAt && (
          <Text variant="caption" tone="secondary">
            {formatDateTime(reachedAt)}
          </Text>
        )}
      </Row>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  done: { backgroundColor: colors.info },
  current: { backgroundColor: colors.accent },
  upcoming: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  rejected: { backgroundColor: colors.primary },
  line: { flex: 1, width: OUTLINE_WIDTH, backgroundColor: colors.surfaceMuted },
  doneLine: { backgroundColor: colors.fieldBorder },
  texts: {
    minHeight: MARKER_SIZE,
    marginBottom: spacing.md,
    columnGap: spacing.sm,
    alignContent: 'center',
  },
  lastTexts: { marginBottom: 0 },
}));
