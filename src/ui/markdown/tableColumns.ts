import { hasMyanmarScript } from '../typography';

export interface TableColumn {
  /** In ems: the width below which a number or a Latin word would break. */
  minWidthEm: number;
  /** The column's share of the remaining width. */
  weight: number;
  isNumeric: boolean;
}

const LATIN_CHARACTER_EM = 0.58;
const MIN_COLUMN_EM = 3;
/** Holds a common Burmese word, which the line breaker keeps whole. */
const MIN_BURMESE_COLUMN_EM = 4.5;
const LATIN_WORD = /[!-~°]+/g;
const NUMERIC_CELL = /^[\d.,%+\-–— ]*(g|kg|ppm|°C)?$/;
const ZERO_WIDTH_MARK = /[\u102D-\u1030\u1032\u1036\u1037\u1039\u103A\u103D\u103E]/g;

function measureColumn(cells: string[]): TableColumn {
  const words = cells.flatMap((cell) => cell.match(LATIN_WORD) ?? []);
  const wordWidthsEm = words.map((word) => word.length * LATIN_CHARACTER_EM);
  const lengths = cells.map((cell) => cell.replace(ZERO_WIDTH_MARK, '').length);
  // A column of figures stays narrow although a few of them have a Burmese qualifier.
  const bodyCells = cells.slice(1);
  const isBurmese = bodyCells.filter(hasMyanmarScript).length > bodyCells.length / 2;
  return {
    minWidthEm: Math.max(isBurmese ? MIN_BURMESE_COLUMN_EM : MIN_COLUMN_EM, ...wordWidthsEm),
    weight: Math.max(1, ...lengths),
    isNumeric: bodyCells.every((cell) => NUMERIC_CELL.test(cell)),
  };
}

/** `rows` holds the text of each cell, with the header row first. */
export function measureColumns(rows: string[][]): TableColumn[] {
  return (rows[0] ?? []).map((_, index) => measureColumn(rows.map((row) => row[index] ?? '')));
}
