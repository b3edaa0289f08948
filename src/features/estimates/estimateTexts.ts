import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';
import { calculateDoseG } from '@/lib/preservativeDose';
import { calculateTotalWeight, type RecipeContent, type RecipeLine } from '@/lib/recipe';
import type { ReferenceData } from '@/lib/referenceData';
import { MIN_EFFECTIVE_PPM, type Suggestion } from '@/lib/suggestions';
import type { RangeDeviation } from '@/lib/usualRanges';
import { MIN_AW, type AvailableWaterActivity } from '@/lib/waterActivity';

type GetLineName = (line: RecipeLine) => string;

export interface DoseTexts {
  name: string;
  /** Always in grams: the other units are too coarse for a preservative. */
  weight: string;
  ppm: string;
}

export interface EstimateTexts {
  /** "0.93", or "0.60 or lower" at the floor. */
  formatAw: (aw: number) => string;
  formatDays: (days: number) => string;
  formatPpm: (ppm: number) => string;
  getDayUnit: (days: number) => string;
  describeBand: (waterActivity: AvailableWaterActivity) => string;
  describeStorage: (recipe: RecipeContent) => { type: string; summary: string } | null;
  describeDose: (recipe: RecipeContent, data: ReferenceData | null) => DoseTexts | null;
  describeSuggestion: (suggestion: Suggestion, getLineName: GetLineName) => string;
  describeUncheckedLines: (lines: readonly RecipeLine[], getLineName: GetLineName) => string;
  joinLineNames: (lines: readonly RecipeLine[], getLineName: GetLineName) => string;
}

/** The wording that the panel, the sheets and the printout share. */
export function createEstimateTexts(t: TFunction, formatter: Formatter): EstimateTexts {
  const { formatFixed, formatNumber, formatPercent, formatWeight } = formatter;

  function formatAw(aw: number): string {
    const text = formatFixed(aw, 2);
    return aw === MIN_AW ? t('estimates.aw.floor', { aw: text }) : text;
  }

  function getDayUnit(days: number): string {
    return days === 1 ? t('estimates.shelfLife.day') : t('estimates.shelfLife.days');
  }

  function formatDays(days: number): string {
    return `${formatNumber(days)} ${getDayUnit(days)}`;
  }

  function formatPpm(ppm: number): string {
    return `${formatNumber(ppm)} ppm`;
  }

  function describeBand({ band, isPartial }: AvailableWaterActivity): string {
    const bandName = t(`estimates.aw.band.${band}`);
    return isPartial ? `${bandName} · ${t('estimates.aw.partial')}` : bandName;
  }

  function describeStorage({
    storageType,
    storageTempC,
    packaging,
  }: RecipeContent): ReturnType<EstimateTexts['describeStorage']> {
    if (!storageType || storageTempC === undefined || !packaging) return null;
    const packagingName = t(`estimates.storage.packagings.${packaging}`);
    return {
      type: t(`estimates.storage.types.${storageType}`),
      summary: `${formatNumber(storageTempC, 1)} °C · ${packagingName}`,
    };
  }

  function describeDose(recipe: RecipeContent, data: ReferenceData | null): DoseTexts | null {
    const { preservativeId, preservativePpm, lines } = recipe;
    if (!preservativePpm) return null;
    const preservative = data?.preservatives.find(({ id }) => id === preservativeId);
    return {
      // Packs in Myanmar are labelled in English.
      name: preservative?.nameEn ?? t('estimates.preservative.title'),
      weight: formatWeight(calculateDoseG(preservativePpm, calculateTotalWeight(lines)), 'g'),
      ppm: formatPpm(preservativePpm),
    };
  }

  function joinLineNames(lines: readonly RecipeLine[], getLineName: GetLineName): string {
    return [...new Set(lines.map(getLineName))].join(t('estimates.listSeparator'));
  }

  function describeUncheckedLines(lines: readonly RecipeLine[], getLineName: GetLineName): string {
    return t('estimates.preservative.unchecked', { names: joinLineNames(lines, getLineName) });
  }

  function describeDeviation(deviation: RangeDeviation): string {
    const { measure, direction, valuePct, minPct, maxPct } = deviation;
    const value = formatPercent(valuePct);
    if (maxPct === 0) return t('estimates.suggestion.unexpectedYeast', { value });
    const range = `${formatNumber(minPct, 1)}–${formatNumber(maxPct, 1)}%`;
    return t(`estimates.suggestion.range.${measure}.${direction}`, { value, range });
  }

  function describeSuggestion(suggestion: Suggestion, getLineName: GetLineName): string {
    switch (suggestion.kind) {
      case 'out_of_range':
        return describeDeviation(suggestion);
      case 'perishable':
        return t('estimates.suggestion.perishable', {
          names: joinLineNames(suggestion.lines, getLineName),
          weight: formatWeight(suggestion.weightG),
        });
      case 'acid_with_soda':
        return t('estimates.suggestion.acid_with_soda', { ph: formatFixed(suggestion.ph, 1) });
      case 'hot_storage':
      case 'chilled_bread':
        return t(`estimates.suggestion.${suggestion.kind}`, {
          temp: formatNumber(suggestion.tempC, 1),
        });
      case 'sorbate_with_yeast':
      case 'propionate_with_baking_powder':
      case 'small_dose':
        return t(`estimates.suggestion.${suggestion.kind}`, {
          ppm: formatNumber(suggestion.ppm),
          minPpm: formatNumber(MIN_EFFECTIVE_PPM),
        });
      default:
        return t(`estimates.suggestion.${suggestion.kind}`, { aw: formatAw(suggestion.aw) });
    }
  }

  return {
    formatAw,
    formatDays,
    formatPpm,
    getDayUnit,
    describeBand,
    describeStorage,
    describeDose,
    describeSuggestion,
    describeUncheckedLines,
    joinLineNames,
  };
}
