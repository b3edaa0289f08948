import Check from 'lucide-react-native/icons/check';
import Save from 'lucide-react-native/icons/save';
import { useState, type ReactNode } from 'react';

import { isDecided, type ReviewQuestion } from '@/api/questions';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useTranslation } from '@/i18n/useTranslation';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Field } from '@/ui/Field';
import { FormTextField } from '@/ui/FormTextField';
import { Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { Decision } from '../Decision';
import { QuestionContent } from '../QuestionContent';
import { RelatedSections } from '../RelatedSections';
import { RejectSheet } from './RejectSheet';
import { useReviewForm, type ReviewFormState } from './useReviewForm';

const ANSWER_LINE_COUNT = 9;

interface ReviewPartProps {
  question: ReviewQuestion;
  form: ReviewFormState;
}

export function ReviewForm({ question }: { question: ReviewQuestion }): ReactNode {
  const { t } = useTranslation();
  const form = useReviewForm(question);
  const isOpen = !isDecided(question);

  return (
    <Screen title={t('review.detailTitle')} footer={isOpen && <ReviewActions form={form} />}>
      {!isOpen && <Notice message={t('errors.already_reviewed')} />}
      <QuestionContent question={question} scope="review" />
      {isOpen ? (
        <AnswerEditor question={question} form={form} />
      ) : (
        <DecidedReview question={question} form={form} />
      )}
    </Screen>
  );
}

function AnswerEditor({ question: { answer }, form }: ReviewPartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {form.hasNewerDraft && (
        <Card fill="accent" testID="newer-draft">
          <Text variant="subheading">{t('review.newerDraft.title')}</Text>
          <Text selectable>{answer?.body}</Text>
          <Button
            variant="ink"
            label={t('review.newerDraft.accept')}
            onPress={form.acceptNewerDraft}
          />
          <Button
            variant="secondary"
            label={t('review.newerDraft.dismiss')}
            onPress={form.dismissNewerDraft}
          />
        </Card>
      )}
      {form.isRestored && <Notice message={t('editor.form.draftRestored')} />}
      {!answer && !form.isRestored && <Notice message={t('review.noDraft')} />}
      <FormTextField
        control={form.control}
        name="body"
        multiline
        numberOfLines={ANSWER_LINE_COUNT}
        editable={!form.pendingAction}
        label={t(answer?.aiAssisted ? 'review.aiDraft' : 'review.ownAnswer')}
        hint={t('review.checkHint')}
      />
      {form.hasChanges && (
        <Button
          variant="secondary"
          size="small"
          icon={Save}
          label={t('review.saveDraft')}
          loading={form.pendingAction === 'edit'}
          disabled={form.hasNewerDraft}
          onPress={form.saveDraft}
        />
      )}
      {answer && <RelatedSections title={t('review.sources')} answer={answer} />}
    </>
  );
}

function DecidedReview({ question, form }: ReviewPartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Decision question={question} />
      {form.hasChanges && form.body.trim() !== question.answer?.body && (
        <Field label={t('review.unsentText')}>
          <Card>
            <Text selectable>{form.body}</Text>
          </Card>
        </Field>
      )}
    </>
  );
}

function ReviewActions({ form }: { form: ReviewFormState }): ReactNode {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [isRejecting, setIsRejecting] = useState(false);
  const { failure, pendingAction, hasNewerDraft } = form;
  const errorMessage = failure && getErrorMessage(failure.error);

  return (
    <>
      {hasNewerDraft && <Notice tone="warning" message={t('review.newerDraft.chooseFirst')} />}
      {errorMessage && !hasNewerDraft && <Notice tone="danger" message={errorMessage} />}
      <Row gap="md" align="stretch">
        <Button
          variant="secondary"
          label={t('review.reject.action')}
          disabled={hasNewerDraft || pendingAction !== undefined}
          onPress={() => setIsRejecting(true)}
        />
        <Button
          flex
          icon={Check}
          label={t('review.approve')}
          loading={pendingAction === 'approve'}
          disabled={hasNewerDraft || pendingAction === 'edit'}
          onPress={form.approve}
        />
      </Row>
      <RejectSheet
        visible={isRejecting}
        isSending={pendingAction === 'reject'}
        errorMessage={failure?.action === 'reject' ? errorMessage : undefined}
        onReject={form.reject}
        onClose={() => setIsRejecting(false)}
      />
    </>
  );
}
