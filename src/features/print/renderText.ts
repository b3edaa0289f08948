import type {
  PageContext,
  PrintDocument,
  PrintFact,
  PrintRow,
  PrintSection,
} from './printDocument';

function renderFact({ label, value }: PrintFact): string {
  return `${label}: ${value}`;
}

function renderRow({ name, values }: PrintRow): string {
  return `${name}: ${values.filter(Boolean).join(' · ')}`;
}

function renderSection({ heading, table, facts = [], text }: PrintSection): string[] {
  return [
    heading,
    ...(table?.rows.map((row) => `• ${renderRow(row)}`) ?? []),
    ...(table?.total ? [renderRow(table.total)] : []),
    ...facts.map(renderFact),
    ...(text ? [text] : []),
  ];
}

/** For chat apps, whose proportional fonts cannot align columns. */
export function renderText(document: PrintDocument, context: PageContext): string {
  const paragraphs = [
    [document.title, document.subtitle, ...document.headlineFacts.map(renderFact)],
    document.warnings.map((warning) => `⚠ ${warning}`),
    ...document.sections.map(renderSection),
    [context.disclaimer, `${context.appName} · ${context.date}`],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
