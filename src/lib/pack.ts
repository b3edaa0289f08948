import type { PriceContent } from './price';
import { removeBinaryError } from './rounding';
import { convertToGrams } from './units';

/** A pack as the user entered it. */
export type Pack = Pick<PriceContent, 'packAmount' | 'packUnit' | 'gramsPerPiece'>;

export function calculatePackWeight({ packAmount, packUnit, gramsPerPiece = 0 }: Pack): number {
  return packUnit === 'piece'
    ? removeBinaryError(packAmount * gramsPerPiece)
    : convertToGrams(packAmount, packUnit);
}
