import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useFormatter } from '@/hooks/useFormatter';
import { useTranslation } from '@/i18n/useTranslation';
import { useUserRuntime } from '@/runtime/hooks';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/Row';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

const TEXT_SCALES = [0.9, 1, 1.15, 1.3, 1.5];

export function TextSizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { reading } = useUserRuntime();
  const textScale = useStore(reading.state, (state) => state.textScale);
  const smallerScale = TEXT_SCALES.filter((scale) => scale < textScale).at(-1);
  const largerScale = TEXT_SCALES.find((scale) => scale > textScale);

  return (
    <Sheet visible title={t('learn.reader.textSize')} onClose={onClose}>
      <Row>
        <IconButton
          size="large"
          icon={Minus}
          label={t('learn.reader.smallerText')}
          disabled={smallerScale === undefined}
          onPress={() => reading.setTextScale(smallerScale ?? textScale)}
        />
        <Text flex variant="numberDisplay" align="center" aria-live="polite">
          {`${formatNumber(textScale * 100, 0)}%`}
        </Text>
        <IconButton
          size="large"
          icon={Plus}
          label={t('learn.reader.largerText')}
          disabled={largerScale === undefined}
          onPress={() => reading.setTextScale(largerScale ?? textScale)}
        />
      </Row>
    </Sheet>
  );
}
