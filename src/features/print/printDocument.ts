import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format';
import type { Language } from '@/lib/preferences';
import type { ReferenceData } from '@/lib/referenceData';

export interface PrintFact {
  label: string;
  value: string;
}

export interface PrintRow {
  name: string;
  /** Printed small beside the name, and left out of plain text. */
  secondaryName?: string;
  /** One per column after the first, each with its unit. The first is emphasised. */
  values: string[];
}

export interface PrintTable {
  columns: string[];
  rows: PrintRow[];
  total?: PrintRow;
}

export interface PrintSection {
  heading: string;
  /** Moves the section to the next page rather than splitting it, if it fits one page. */
  avoidsPageBreak?: boolean;
  /** Each row gets a box to tick on paper. */
  table?: PrintTable;
  facts?: PrintFact[];
  /** Line breaks are kept. */
  text?: string;
}

/** The content of a printout, translated and formatted. Every string is plain text. */
export interface PrintDocument {
  title: string;
  subtitle: string;
  headlineFacts: PrintFact[];
  warnings: string[];
  sections: PrintSection[];
}

/** What every printout carries, whatever its content. */
export interface PageContext {
  language: string;
  appName: string;
  date: string;
  disclaimer: string;
}

/** What a function needs to create a PrintDocument. */
export interface DocumentContext {
  t: TFunction;
  formatter: Formatter;
  language: Language;
  referenceData: ReferenceData;
}
