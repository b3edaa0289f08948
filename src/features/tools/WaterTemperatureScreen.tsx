import type { ReactNode } from 'react';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { RECIPE_LIMITS } from '@/lib/recipe';
import { convertToGrams } from '@/lib/units';
import { calculateWaterTemperature, planWater } from '@/lib/waterTemperature';
import { FormNumberField } from '@/ui/FormNumberField';
import { Row } from '@/ui/Row';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';

import { useNumberFields } from './useNumberFields';
import { WaterResultCard } from './WaterResultCard';

const TEMPERATURE_RULES = { min: 0, max: 50 };
const FIELDS = {
  targetC: { min: 10, max: 40, defaultValue: 27 },
  frictionC: { min: 0, max: 60, defaultValue: 12 },
  roomC: { ...TEMPERATURE_RULES, defaultValue: 32 },
  flourC: { ...TEMPERATURE_RULES, defaultValue: 31 },
  tapC: { ...TEMPERATURE_RULES, defaultValue: 30 },
  water: { max: RECIPE_LIMITS.lineWeightG, isOptional: true },
  prefermentC: { ...TEMPERATURE_RULES, isOptional: true },
};
type FieldName = keyof typeof FIELDS;

function isNumber(value: number | null | undefined): value is number {
  return typeof value === 'number';
}

export function WaterTemperatureScreen(): ReactNode {
  const { t } = useTranslation();
  const { inputUnit, unitLabels } = useFormatter();
  const { form, values } = useNumberFields(FIELDS);
  const { targetC, roomC, flourC, frictionC, prefermentC, tapC, water } = values;

  const hasTemperatures =
    isNumber(targetC) && isNumber(roomC) && isNumber(flourC) && isNumber(frictionC);
  const requiredC =
    hasTemperatures && prefermentC !== null
      ? calculateWaterTemperature({ targetC, roomC, flourC, frictionC, prefermentC })
      : null;
  const plan =
    requiredC !== null && isNumber(tapC) && isNumber(water)
      ? planWater(requiredC, tapC, convertToGrams(water, inputUnit))
      : null;

  function renderField(name: FieldName, nextName?: FieldName): ReactNode {
    return (
      <FormNumberField
        flex
        control={form.control}
        name={name}
        label={t(`tools.water.field.${name}`)}
        unit={name === 'water' ? unitLabels[inputUnit] : '°C'}
        onNext={nextName && (() => form.setFocus(nextName))}
      />
    );
  }

  return (
    <Screen title={t('tools.water.title')}>
      <WaterResultCard requiredC={requiredC} plan={plan} />
      <Row align="flex-start">
        {renderField('water', 'tapC')}
        {renderField('tapC', 'roomC')}
      </Row>
      <Row align="flex-start">
        {renderField('roomC', 'flourC')}
        {renderField('flourC', 'targetC')}
      </Row>
      <Row align="flex-start">
        {renderField('targetC', 'frictionC')}
        {renderField('frictionC', 'prefermentC')}
      </Row>
      <Row>{renderField('prefermentC')}</Row>
      <Text variant="caption" tone="secondary">
        {t('tools.water.frictionHint')}
      </Text>
    </Screen>
  );
}
