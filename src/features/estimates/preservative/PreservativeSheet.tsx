import { router, useIsFocused } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, type ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { checkPreservatives, isViolation } from '@/lib/preservativeCheck';
import type { Recipe } from '@/lib/recipe';
import type { ReferenceData } from '@/lib/referenceData';
import { findStandardEntry, GB_2760 } from '@/lib/standardLookup';
import { useServices } from '@/runtime/hooks';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';
import { NumberField } from '@/ui/NumberField';
import { Row } from '@/ui/Row';
import { SelectField } from '@/ui/SelectField';
import { Sheet } from '@/ui/Sheet';

import { DisclaimerLine } from '../DisclaimerLine';
import { useSaveFields } from '../useSaveFields';
import { DoseDetails } from './DoseDetails';
import { DoseResultCard } from './DoseResultCard';
import { UncheckedLinesNotice } from './UncheckedLinesNotice';
import { useDoseForm } from './useDoseForm';

const NO_DOSE = { preservativeId: undefined, preservativePpm: undefined };

interface PreservativeSheetProps {
  recipe: Recipe;
  data: ReferenceData;
  onClose: () => void;
}

export function PreservativeSheet({ recipe, data, onClose }: PreservativeSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatWeightInput } = useFormatter();
  const { haptics } = useServices();
  const isScreenFocused = useIsFocused();
  const saveFields = useSaveFields(recipe.id, onClose);
  const form = useDoseForm(recipe, data.preservatives);
  const { preservative, ppm } = form;

  const dose =
    preservative && ppm ? { preservativeId: preservative.id, preservativePpm: ppm } : NO_DOSE;
  const check = checkPreservatives({ ...recipe, ...dose }, data);
  const hasPreservativeLines =
    checkPreservatives({ ...recipe, ...NO_DOSE }, data).groups.length > 0;

  const hasCustomLines = recipe.lines.some(({ customName }) => customName !== undefined);

  const isOverLimit = isViolation(check.status);
  useEffect(() => {
    if (isOverLimit) haptics.notifyWarning();
  }, [isOverLimit, haptics]);

  return (
    // The sheet hides while the standards screen is open, and keeps what was typed.
    <Sheet
      visible={isScreenFocused}
      height="full"
      title={t('estimates.preservative.title')}
      isDirty={form.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common.save')}
          disabled={!preservative}
          onPress={form.createSubmitHandler(() => saveFields(dose))}
        />
      }
    >
      {preservative && (
        <DoseResultCard
          check={check}
          preservative={preservative}
          entry={findStandardEntry(data.standards, GB_2760, preservative, recipe.productType)}
        />
      )}
      <SelectField
        label={t('estimates.preservative.type')}
        options={data.preservatives.map(({ id, nameEn, nameMy, insNumber }) => ({
          value: id,
          label: nameEn,
          subtitle: `${nameMy} · INS ${insNumber}`,
        }))}
        value={preservative?.id}
        onChange={form.setPreservativeId}
      />
      <Row align="flex-start">
        <NumberField
          flex
          label={t('estimates.preservative.grams')}
          value={form.texts.g}
          error={form.errors.g}
          onChangeText={(text) => form.setAmount('g', text)}
        />
        <NumberField
          flex
          label={t('estimates.preservative.ppm')}
          value={form.texts.ppm}
          error={form.errors.ppm}
          onChangeText={(text) => form.setAmount('ppm', text)}
        />
      </Row>
      {hasPreservativeLines && <Notice message={t('estimates.preservative.includesLines')} />}
      <UncheckedLinesNotice lines={check.uncheckedLines} />
      {hasCustomLines && check.uncheckedLines.length === 0 && (
        <Notice message={t('estimates.preservative.excludesCustomLines')} />
      )}
      {preservative && (
        <DoseDetails
          recipe={recipe}
          preservative={preservative}
          check={check}
          data={data}
          onUseMaxDose={(doseG) => form.setAmount('g', formatWeightInput(doseG, 'g'))}
        />
      )}
      <DisclaimerLine />
      <Button
        variant="secondary"
        size="small"
        icon={BookOpen}
        label={t('estimates.preservative.openStandards')}
        onPress={() => router.push('/standards')}
      />
      {recipe.preservativePpm !== undefined && (
        <Button
          variant="ghost"
          size="small"
          label={t('estimates.preservative.remove')}
          onPress={() => saveFields(NO_DOSE)}
        />
      )}
    </Sheet>
  );
}
