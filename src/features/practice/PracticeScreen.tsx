import Joi from 'joi';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { DisclaimerLine } from '@/features/estimates/DisclaimerLine';
import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import {
  EXERCISE_TOPICS,
  generateExercise,
  getNextKind,
  gradeAnswer,
  type ExerciseTopic,
} from '@/lib/exercises';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { ChipGroup } from '@/ui/ChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { ExerciseSolution, type ExerciseOutcome } from './ExerciseSolution';
import { useExerciseText } from './useExerciseText';

const MAX_ANSWER = 100_000_000;
/** The topics whose results are estimates in the rest of the app. */
const TOPICS_WITH_DISCLAIMER: readonly ExerciseTopic[] = ['bakingLoss', 'ppm'];

export function PracticeScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { createNumberSchema } = useFieldSchemas();
  const [topic, setTopic] = useState<ExerciseTopic | null>(null);
  const [exercise, setExercise] = useState(() => generateExercise(getNextKind(null), Math.random));
  const [result, setResult] = useState<{ outcome: ExerciseOutcome; typedAnswer: string } | null>(
    null,
  );
  const [outcomes, setOutcomes] = useState<ExerciseOutcome[]>([]);
  const { question } = useExerciseText(exercise);
  const { control, getValues, handleSubmit, reset } = useForm({
    defaultValues: { answer: '' },
    resolver: createFormResolver<{ answer: string }, { answer: number }>(
      Joi.object({ answer: createNumberSchema({ min: 0, max: MAX_ANSWER }) }),
    ),
  });

  function finishExercise(outcome: ExerciseOutcome): void {
    setResult({ outcome, typedAnswer: getValues('answer').trim() });
    setOutcomes([...outcomes, outcome]);
  }

  function startExercise(nextTopic: ExerciseTopic | null): void {
    setTopic(nextTopic);
    setExercise(generateExercise(getNextKind(nextTopic, exercise.kind), Math.random));
    setResult(null);
    reset();
  }

  const checkAnswer = handleSubmit(({ answer }) => finishExercise(gradeAnswer(exercise, answer)));
  const score = t('practice.score', {
    correctCount: formatNumber(outcomes.filter((outcome) => outcome === 'correct').length),
    exerciseCount: formatNumber(outcomes.length),
  });

  return (
    <Screen
      title={t('practice.title')}
      actions={
        outcomes.length > 0 && (
          <Text variant="chip" tone="secondary" maxFontSizeMultiplier={1.2}>
            {score}
          </Text>
        )
      }
      footer={
        result ? (
          <Button label={t('practice.next')} onPress={() => startExercise(topic)} />
        ) : (
          <Button label={t('practice.check')} onPress={() => void checkAnswer()} />
        )
      }
    >
      <ChipGroup
        layout="scroll"
        accessibilityLabel={t('practice.topic')}
        options={[
          { value: null, label: t('common.all') },
          ...EXERCISE_TOPICS.map((value) => ({ value, label: t(`practice.topics.${value}`) })),
        ]}
        value={topic}
        onChange={startExercise}
      />
      <Card fill="accent" gap="xs" padding="lg">
        <Text variant="label">{t(`practice.topics.${exercise.topic}`)}</Text>
        <Text variant="subheading" testID="exercise-question" aria-live="polite">
          {question}
        </Text>
      </Card>
      {result ? (
        <ExerciseSolution exercise={exercise} {...result} />
      ) : (
        <>
          <FormNumberField
            control={control}
            name="answer"
            label={t('practice.yourAnswer')}
            hint={
              exercise.decimals > 0
                ? t('practice.roundingHint', {
                    count: exercise.decimals,
                    number: formatNumber(exercise.decimals),
                  })
                : undefined
            }
            unit={exercise.unit}
            onSubmitEditing={() => void checkAnswer()}
          />
          <Button
            variant="ghost"
            label={t('practice.reveal')}
            onPress={() => finishExercise('revealed')}
          />
        </>
      )}
      {TOPICS_WITH_DISCLAIMER.includes(exercise.topic) && <DisclaimerLine />}
    </Screen>
  );
}
