import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import type { Exercise } from '@/lib/exercises';

const MAX_VALUE_DECIMALS = 2;

interface ExerciseText {
  question: string;
  /** The method in words. */
  rule: string;
  /** The method with the exercise's numbers, one calculation each. */
  steps: string[];
  answer: string;
}

export function useExerciseText({ kind, values, answer, decimals, unit }: Exercise): ExerciseText {
  const { t } = useTranslation();
  const { formatDigits, formatNumber } = useFormatter();
  const formattedAnswer = formatNumber(answer, decimals) + (unit === '%' ? unit : `\u00A0${unit}`);
  const formattedValues = Object.entries(values).map(([name, value]) => [
    name,
    formatNumber(value, MAX_VALUE_DECIMALS),
  ]);
  const replace = { ...Object.fromEntries(formattedValues), answer: formattedAnswer };

  function translatePart(part: 'question' | 'rule' | 'steps'): string {
    return formatDigits(t(`practice.exercises.${kind}.${part}`, { replace }));
  }

  return {
    question: translatePart('question'),
    rule: translatePart('rule'),
    steps: translatePart('steps').split('\n'),
    answer: formattedAnswer,
  };
}
