import Calculator from 'lucide-react-native/icons/calculator';
import Flame from 'lucide-react-native/icons/flame';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { useState, type ReactNode } from 'react';

import { ReferenceDataNotice } from '@/features/reference/ReferenceDataNotice';
import { useFormatter } from '@/hooks/useFormatter';
import { useReferenceData } from '@/hooks/useReferenceData';
import { useTranslation } from '@/i18n/useTranslation';
import { estimateRecipe } from '@/lib/estimates';
import { isViolation } from '@/lib/preservativeCheck';
import type { Recipe } from '@/lib/recipe';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';

import { BakingLossSheet } from './BakingLossSheet';
import { EstimatePanel } from './EstimatePanel';
import { ExplanationSheet } from './ExplanationSheet';
import { PreservativeSheet } from './preservative/PreservativeSheet';
import { StorageSheet } from './StorageSheet';
import { useEstimateTexts } from './useEstimateTexts';

type SheetName = 'storage' | 'preservative' | 'bakingLoss' | 'explanation';

/** The estimate panel of the recipe detail, and the rows that open its sheets. */
export function EstimateSection({ recipe }: { recipe: Recipe }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatter();
  const { describeDose, describeStorage } = useEstimateTexts();
  const { data, status, retry } = useReferenceData();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);

  const estimates = data && estimateRecipe(recipe, data);
  const storage = describeStorage(recipe);
  const dose = describeDose(recipe, data);
  const preservativeStatus = estimates?.preservatives.status ?? 'none';
  const notSet = t('estimates.notSet');
  const noDose = preservativeStatus === 'none' ? notSet : t('estimates.preservative.inLines');
  const sheetProps = { recipe, onClose: () => setOpenSheet(null) };

  return (
    <>
      {estimates ? (
        <EstimatePanel
          recipe={recipe}
          estimates={estimates}
          onOpenStorage={() => setOpenSheet('storage')}
        />
      ) : (
        <ReferenceDataNotice status={status} retry={retry} />
      )}
      <ListGroup testID="estimate-inputs">
        <ListRow
          icon={Thermometer}
          title={t('estimates.storage.row')}
          subtitle={storage?.type}
          value={storage?.summary ?? notSet}
          valueTone={storage ? 'info' : 'secondary'}
          onPress={() => setOpenSheet('storage')}
        />
        <ListRow
          icon={FlaskConical}
          title={t('estimates.preservative.title')}
          subtitle={dose ? `${dose.name} · ${dose.weight}` : undefined}
          value={dose?.ppm ?? noDose}
          valueTone={isViolation(preservativeStatus) ? 'danger' : dose ? 'info' : 'secondary'}
          disabled={!data}
          onPress={() => setOpenSheet('preservative')}
        />
        <ListRow
          icon={Flame}
          title={t('estimates.bakingLoss.title')}
          value={recipe.bakingLossPct === undefined ? notSet : formatPercent(recipe.bakingLossPct)}
          valueTone={recipe.bakingLossPct === undefined ? 'secondary' : 'info'}
          onPress={() => setOpenSheet('bakingLoss')}
        />
        {estimates && (
          <ListRow
            icon={Calculator}
            title={t('estimates.explanation.title')}
            onPress={() => setOpenSheet('explanation')}
          />
        )}
      </ListGroup>
      {openSheet === 'storage' && <StorageSheet {...sheetProps} />}
      {openSheet === 'bakingLoss' && <BakingLossSheet {...sheetProps} />}
      {openSheet === 'preservative' && data && <PreservativeSheet {...sheetProps} data={data} />}
      {openSheet === 'explanation' && estimates && (
        <ExplanationSheet estimates={estimates} onClose={sheetProps.onClose} />
      )}
    </>
  );
}
