import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { useSaveFields } from '@/features/estimates/useSaveFields';
import { MissingPricesNotice } from '@/features/prices/MissingPricesNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrices } from '@/hooks/usePrices';
import { useTranslation } from '@/i18n/useTranslation';
import { calculateFullCost } from '@/lib/profit';
import type { Recipe } from '@/lib/recipe';
import { Button } from '@/ui/Button';
import { FormChipGroup } from '@/ui/FormChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { Sheet } from '@/ui/Sheet';

import { CostBreakdown } from './CostBreakdown';
import { ProfitCard } from './ProfitCard';
import { SELLING_MODES, useSellingForm } from './useSellingForm';

interface SellingSheetProps {
  recipe: Recipe;
  onClose: () => void;
}

export function SellingSheet({ recipe, onClose }: SellingSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const saveFields = useSaveFields(recipe.id, onClose);
  const { form, mode, fields, hasInvalidCost } = useSellingForm(recipe);
  const { control, setFocus } = form;
  const { isDirty } = useFormState({ control });
  const cost = calculateFullCost({ ...recipe, ...fields }, usePrices());

  const submitForm = form.handleSubmit(() => {
    if (mode === 'margin' && fields.sellingPricePerPieceMmk === undefined) {
      form.setError('margin', { message: t('selling.noPriceForMargin') });
    } else {
      saveFields(fields);
    }
  });

  return (
    <Sheet
      visible
      height="full"
      title={t('selling.title')}
      subtitle={recipe.name}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void submitForm()} />}
    >
      <ProfitCard
        mode={mode}
        cost={cost}
        priceMmk={hasInvalidCost ? undefined : fields.sellingPricePerPieceMmk}
        yieldCount={recipe.yieldCount}
      />
      <FormChipGroup
        control={control}
        name="mode"
        layout="segmented"
        accessibilityLabel={t('selling.modeLabel')}
        options={SELLING_MODES.map((value) => ({ value, label: t(`selling.mode.${value}`) }))}
      />
      <FormNumberField
        key={mode}
        control={control}
        name={mode}
        label={t(mode === 'price' ? 'selling.price' : 'selling.targetMargin')}
        hint={mode === 'margin' ? t('selling.marginHint') : undefined}
        unit={mode === 'price' ? t('common.mmk') : '%'}
        onNext={() => setFocus('packagingCost')}
      />
      <FormNumberField
        control={control}
        name="packagingCost"
        label={t('selling.packagingCost')}
        unit={t('common.mmk')}
        onNext={() => setFocus('otherCosts')}
      />
      <FormNumberField
        control={control}
        name="otherCosts"
        label={t('selling.otherCosts')}
        hint={t('selling.otherCostsHint', { pieceCount: formatNumber(recipe.yieldCount) })}
        unit={t('common.mmk')}
      />
      <MissingPricesNotice lines={recipe.lines} message={t('selling.missingPrices')} />
      <CostBreakdown recipe={recipe} cost={cost} />
    </Sheet>
  );
}
