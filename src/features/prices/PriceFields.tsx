import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { useTranslation } from '@/i18n/useTranslation';
import { PACK_UNITS } from '@/lib/price';
import { AdaptiveRow } from '@/ui/AdaptiveRow';
import { FormChipGroup } from '@/ui/FormChipGroup';
import { FormNumberField } from '@/ui/FormNumberField';
import { ResultCard } from '@/ui/ResultCard';

import { parsePriceForm, type PriceFormText } from './priceForm';
import { useUnitPrice } from './useUnitPrice';

interface PriceFieldsProps {
  form: UseFormReturn<PriceFormText>;
  onSubmit: () => void;
}

export function PriceFields({ form, onSubmit }: PriceFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control, setFocus } = form;
  const { unitLabel, formatUnitPrice } = useUnitPrice();
  const text = useWatch({ control });
  const price = parsePriceForm(text);
  const isByPiece = text.packUnit === 'piece';

  return (
    <>
      <ResultCard
        testID="unit-price"
        label={t('prices.unitPrice')}
        value={price ? formatUnitPrice(price) : '—'}
        unit={unitLabel}
      />
      <AdaptiveRow>
        <FormNumberField
          control={control}
          name="packPriceMmk"
          flex
          autoFocus
          label={t('prices.packPrice')}
          unit={t('common.mmk')}
          onNext={() => setFocus('packAmount')}
        />
        <FormNumberField
          control={control}
          name="packAmount"
          flex
          label={t('prices.packSize')}
          unit={text.packUnit && t(`common.unit.${text.packUnit}`)}
          onNext={isByPiece ? () => setFocus('gramsPerPiece') : onSubmit}
        />
      </AdaptiveRow>
      <FormChipGroup
        control={control}
        name="packUnit"
        layout="wrap"
        accessibilityLabel={t('prices.packUnit')}
        options={PACK_UNITS.map((value) => ({ value, label: t(`common.unit.${value}`) }))}
      />
      {isByPiece && (
        <FormNumberField
          control={control}
          name="gramsPerPiece"
          label={t('prices.gramsPerPiece')}
          hint={t('prices.gramsPerPieceHint')}
          unit={t('common.unit.g')}
          onNext={onSubmit}
        />
      )}
    </>
  );
}
