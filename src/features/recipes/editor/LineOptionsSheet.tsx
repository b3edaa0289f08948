import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Repeat from 'lucide-react-native/icons/repeat';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import Wheat from 'lucide-react-native/icons/wheat';
import { type ReactNode, useState } from 'react';

import { usePriceName } from '@/features/prices/usePriceName';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import type { LineFormValues } from '@/state/recipeDraftStore';
import { Button } from '@/ui/Button';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { SwitchRow } from '@/ui/SwitchRow';

import { IngredientPicker } from '../picker/IngredientPicker';
import { CostSourceSheet } from './CostSourceSheet';
import { CustomIngredientSheet } from './CustomIngredientSheet';

/** Nothing that describes the previous ingredient may survive its replacement. */
const CLEARED_INGREDIENT: Partial<LineFormValues> = {
  ingredientRefId: undefined,
  customName: undefined,
  priceKey: undefined,
  waterPct: undefined,
  groverE: undefined,
  ph: undefined,
};

interface LineOptionsSheetProps {
  line: LineFormValues;
  index: number;
  lineCount: number;
  onChange: (changes: Partial<LineFormValues>) => void;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function LineOptionsSheet({
  line,
  index,
  lineCount,
  onChange,
  onMove,
  onRemove,
  onClose,
}: LineOptionsSheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const getNames = useIngredientNames();
  const getPriceName = usePriceName();
  const [childSheet, setChildSheet] = useState<'costSource' | 'custom' | 'replace' | null>(null);
  const closeChildSheet = (): void => setChildSheet(null);

  const costSourceName =
    line.priceKey === undefined ? t('recipes.line.ownPrice') : getPriceName(line.priceKey);

  return (
    <>
      <Sheet
        visible
        title={getNames(line).name}
        subtitle={t('recipes.line.position', {
          position: formatNumber(index + 1),
          lineCount: formatNumber(lineCount),
        })}
        onClose={onClose}
      >
        <Row align="stretch">
          <Button
            flex
            variant="secondary"
            icon={ArrowUp}
            label={t('recipes.line.moveUp')}
            disabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <Button
            flex
            variant="secondary"
            icon={ArrowDown}
            label={t('recipes.line.moveDown')}
            disabled={index === lineCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </Row>
        <ListGroup>
          <SwitchRow
            icon={Wheat}
            title={t('recipes.line.isFlour')}
            subtitle={t('recipes.line.isFlourHint')}
            value={line.isFlour}
            onChange={(isFlour) => onChange({ isFlour })}
          />
          <ListRow
            icon={Tag}
            title={t('recipes.line.costSource')}
            subtitle={costSourceName}
            onPress={() => setChildSheet('costSource')}
          />
          {line.customName !== undefined && (
            <ListRow
              icon={FlaskConical}
              title={t('recipes.custom.title')}
              subtitle={line.waterPct === undefined ? t('recipes.custom.noValues') : undefined}
              onPress={() => setChildSheet('custom')}
            />
          )}
          <ListRow
            icon={Repeat}
            title={t('recipes.line.replace')}
            onPress={() => setChildSheet('replace')}
          />
          <ListRow
            icon={Trash}
            tone="danger"
            title={t('common.remove')}
            chevron={false}
            onPress={onRemove}
          />
        </ListGroup>
      </Sheet>
      {childSheet === 'costSource' && (
        <CostSourceSheet
          line={line}
          onChange={(priceKey) => onChange({ priceKey })}
          onClose={closeChildSheet}
        />
      )}
      {childSheet === 'custom' && (
        <CustomIngredientSheet ingredient={line} onChange={onChange} onClose={closeChildSheet} />
      )}
      {childSheet === 'replace' && (
        <IngredientPicker
          title={t('recipes.line.replace')}
          onPick={(ingredient) => onChange({ ...CLEARED_INGREDIENT, ...ingredient })}
          onClose={closeChildSheet}
        />
      )}
    </>
  );
}
