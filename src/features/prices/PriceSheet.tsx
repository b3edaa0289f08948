import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';

import { createFormResolver } from '@/hooks/fieldSchemas';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { usePriceActions, usePrices } from '@/hooks/usePrices';
import { useTrySave } from '@/hooks/useTrySave';
import { useTranslation } from '@/i18n/useTranslation';
import type { PricesByKey } from '@/lib/cost';
import { getIngredientKey, type IngredientIdentity } from '@/lib/ingredientKey';
import type { PriceContent } from '@/lib/price';
import { Button } from '@/ui/Button';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { useToast } from '@/ui/useToast';

import { PriceFields } from './PriceFields';
import {
  createPriceFormText,
  createPriceSchema,
  parsePriceForm,
  type PriceFormText,
} from './priceForm';
import { useUnitPrice } from './useUnitPrice';

interface PriceSheetProps {
  /** The sheet asks for their prices one after another. */
  ingredients: readonly IngredientIdentity[];
  /** Called after each save, with the prices from when the sheet opened. */
  onSaved?: (previousPrices: PricesByKey) => void;
  onClose: () => void;
}

export function PriceSheet({ ingredients, onSaved, onClose }: PriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const prices = usePrices();
  const { savePrice, deletePrice } = usePriceActions();
  const { unit: defaultUnit } = useUnitPrice();
  const getNames = useIngredientNames();
  const trySave = useTrySave();
  const showToast = useToast();
  const [index, setIndex] = useState(0);
  const [previousPrices] = useState(prices);

  const ingredient = ingredients[index] ?? {};
  const nextIngredient = ingredients[index + 1];
  const ingredientKey = getIngredientKey(ingredient);
  const savedPrice = prices.get(ingredientKey);
  const { name, secondaryName } = getNames(ingredient);

  const form = useForm<PriceFormText>({
    defaultValues: createPriceFormText(savedPrice, defaultUnit, formatter),
    resolver: createFormResolver(createPriceSchema(useFieldSchemas())),
  });
  const { isDirty } = useFormState({ control: form.control });

  function showNextIngredient(): void {
    if (!nextIngredient) return onClose();
    const nextPrice = prices.get(getIngredientKey(nextIngredient));
    setIndex(index + 1);
    form.reset(createPriceFormText(nextPrice, defaultUnit, formatter), { keepFieldsRef: true });
    form.setFocus('packPriceMmk');
  }

  const submitForm = form.handleSubmit(() => {
    const pack = parsePriceForm(form.getValues());
    if (!pack) return;
    const { customName } = ingredient;
    if (!trySave(() => savePrice({ ingredientKey, customName, ...pack }))) return;
    onSaved?.(previousPrices);
    showNextIngredient();
  });

  function removePrice(price: PriceContent): void {
    if (!trySave(() => deletePrice(ingredientKey))) return;
    onClose();
    showToast({
      message: t('prices.removed', { name }),
      action: { label: t('common.undo'), onPress: () => trySave(() => savePrice(price)) },
    });
  }

  const progress = t('prices.progress', {
    position: formatter.formatNumber(index + 1),
    total: formatter.formatNumber(ingredients.length),
  });

  return (
    <Sheet
      visible
      title={name}
      subtitle={ingredients.length > 1 ? progress : secondaryName}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Row>
          {nextIngredient && (
            <Button variant="secondary" label={t('prices.skip')} onPress={showNextIngredient} />
          )}
          <Button
            flex
            label={t(nextIngredient ? 'prices.saveAndNext' : 'common.save')}
            onPress={() => void submitForm()}
          />
          {savedPrice && (
            <IconButton
              size="large"
              icon={Trash}
              label={t('prices.remove')}
              onPress={() => removePrice(savedPrice)}
            />
          )}
        </Row>
      }
    >
      <PriceFields form={form} onSubmit={() => void submitForm()} />
    </Sheet>
  );
}
