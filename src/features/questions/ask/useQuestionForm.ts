import Joi from 'joi';
import { useEffect } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { QUESTION_LENGTH } from '@/api/questions';
import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { convertZawgyi } from '@/lib/zawgyi';
import { useUserRuntime } from '@/runtime/hooks';
import type { QuestionValues } from '@/state/questionDraftStore';

/** A form that writes each change to the stored draft, and empties when the draft is cleared. */
export function useQuestionForm(): UseFormReturn<QuestionValues, unknown, QuestionValues> {
  const { createTextSchema } = useFieldSchemas();
  const { questionDraft } = useUserRuntime();
  // Conversion can lengthen the text, so it precedes the length check.
  const textSchema = Joi.any().custom(convertZawgyi).concat(createTextSchema(QUESTION_LENGTH));
  const form = useForm({
    defaultValues: questionDraft.fields.getState().values,
    resolver: createFormResolver<QuestionValues, QuestionValues>(
      Joi.object({ topic: Joi.string(), text: textSchema }),
    ),
  });
  const { getValues, reset, subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => questionDraft.setValues(values),
      }),
    [questionDraft, subscribe],
  );

  useEffect(
    () =>
      questionDraft.fields.subscribe(({ values }) => {
        if (values.text !== getValues('text')) reset(values);
      }),
    [questionDraft, getValues, reset],
  );

  return form;
}
