import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { openBookSection } from '@/features/learn/openBookSection';
import { useTranslation } from '@/i18n/useTranslation';
import { TOPIC_SECTIONS, type AnswerGrade, type Exercise } from '@/lib/exercises';
import { Card } from '@/ui/Card';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';

import { useExerciseText } from './useExerciseText';

export type ExerciseOutcome = AnswerGrade | 'revealed';

const APPEARANCES = {
  correct: { tone: 'success', expression: 'welcome', messageKey: 'answerIs' },
  misrounded: { tone: 'info', expression: 'thinking', messageKey: 'comparison' },
  incorrect: { tone: 'warning', expression: 'worried', messageKey: 'comparison' },
  revealed: { tone: 'info', expression: 'thinking', messageKey: 'answerIs' },
} as const;

interface ExerciseSolutionProps {
  exercise: Exercise;
  outcome: ExerciseOutcome;
  typedAnswer: string;
}

export function ExerciseSolution({
  exercise,
  outcome,
  typedAnswer,
}: ExerciseSolutionProps): ReactNode {
  const { t } = useTranslation();
  const { rule, steps, answer } = useExerciseText(exercise);
  const { tone, expression, messageKey } = APPEARANCES[outcome];
  const { chapterId, section } = TOPIC_SECTIONS[exercise.topic];
  return (
    <>
      <Notice
        tone={tone}
        leading={<Mascot expression={expression} size={48} />}
        title={t(`practice.outcome.${outcome}`)}
        message={t(`practice.${messageKey}`, { answer, typedAnswer })}
      />
      <Card testID="exercise-working">
        <Text role="heading" variant="label" tone="secondary">
          {t('practice.working')}
        </Text>
        <Text>{rule}</Text>
        {steps.map((step) => (
          <Text key={step} variant="number" tone="info">
            {step}
          </Text>
        ))}
      </Card>
      <ListGroup>
        <ListRow
          icon={BookOpen}
          title={t('practice.readSection')}
          onPress={() => openBookSection(chapterId, section)}
        />
      </ListGroup>
    </>
  );
}
