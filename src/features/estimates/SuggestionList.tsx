import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import { useState, type ReactNode } from 'react';

import { openBookSection } from '@/features/learn/openBookSection';
import { useFormatter } from '@/hooks/useFormatter';
import { useIngredientNames } from '@/hooks/useIngredientNames';
import { useTranslation } from '@/i18n/useTranslation';
import { getBookSection } from '@/lib/bookSections';
import type { Suggestion } from '@/lib/suggestions';
import { Button } from '@/ui/Button';
import { Mascot } from '@/ui/Mascot';
import { Notice } from '@/ui/Notice';
import { Stack } from '@/ui/Stack';

import { useEstimateTexts } from './useEstimateTexts';

const COLLAPSED_COUNT = 2;

export function SuggestionList({ suggestions }: { suggestions: readonly Suggestion[] }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { describeSuggestion } = useEstimateTexts();
  const getNames = useIngredientNames();
  const [isExpanded, setIsExpanded] = useState(false);
  if (suggestions.length === 0) return null;

  const shownSuggestions = isExpanded ? suggestions : suggestions.slice(0, COLLAPSED_COUNT);
  const hiddenCount = suggestions.length - shownSuggestions.length;

  return (
    <Stack gap="sm">
      {shownSuggestions.map((suggestion, index) => {
        const message = describeSuggestion(suggestion, (line) => getNames(line).name);
        const { chapterId, section } = getBookSection(suggestion);
        return (
          <Notice
            key={message}
            tone="warning"
            icon={Lightbulb}
            leading={index === 0 ? <Mascot size={36} /> : undefined}
            message={message}
            action={{
              label: t('estimates.suggestion.read'),
              onPress: () => openBookSection(chapterId, section),
            }}
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button
          variant="ghost"
          size="small"
          icon={ChevronDown}
          label={t('estimates.suggestion.showMore', { total: formatNumber(hiddenCount) })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Stack>
  );
}
