import type {
  PageContext,
  PrintDocument,
  PrintFact,
  PrintRow,
  PrintSection,
  PrintTable,
} from './printDocument';

const CHECKBOX = '<span class="checkbox"></span>';

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** The only path by which a document's text enters the page. */
function renderElement(tag: string, text: string | undefined, className?: string): string {
  if (text === undefined) return '';
  return `<${tag}${className ? ` class="${className}"` : ''}>${escapeHtml(text)}</${tag}>`;
}

function renderFacts(facts: readonly PrintFact[], className: string): string {
  const items = facts.map(
    ({ label, value }) => `<div>${renderElement('dt', label)}${renderElement('dd', value)}</div>`,
  );
  return `<dl class="${className}">${items.join('')}</dl>`;
}

function renderCells({ name, secondaryName, values }: PrintRow, prefixHtml = ''): string {
  const names = `${renderElement('span', name)} ${renderElement('small', secondaryName)}`;
  const valueCells = values.map((value) => renderElement('td', value, 'value'));
  return `<td>${prefixHtml}${names}</td>${valueCells.join('')}`;
}

function renderTable({ columns, rows, total }: PrintTable): string {
  return `<table>
<thead><tr>${columns.map((column) => renderElement('th', column)).join('')}</tr></thead>
<tbody>
${rows.map((row) => `<tr>${renderCells(row, CHECKBOX)}</tr>`).join('\n')}
${total ? `<tr class="total">${renderCells(total)}</tr>` : ''}
</tbody>
</table>`;
}

function renderSection({ heading, avoidsPageBreak, table, facts, text }: PrintSection): string {
  return `<section${avoidsPageBreak ? ' class="no-page-break"' : ''}>
${renderElement('h2', heading)}
${table ? renderTable(table) : ''}
${facts ? renderFacts(facts, 'facts') : ''}
${renderElement('p', text, 'text')}
</section>`;
}

export function renderHtml(document: PrintDocument, context: PageContext, css: string): string {
  return `<!DOCTYPE html>
<html lang="${escapeHtml(context.language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${renderElement('title', document.title)}
<style>${css}</style>
</head>
<body>
<header>${renderElement('span', context.appName)}${renderElement('span', context.date)}</header>
${renderElement('h1', document.title)}
${renderElement('p', document.subtitle, 'subtitle')}
${renderFacts(document.headlineFacts, 'headline')}
${document.warnings.map((warning) => renderElement('p', warning, 'warning')).join('\n')}
${document.sections.map(renderSection).join('\n')}
${renderElement('footer', context.disclaimer)}
</body>
</html>`;
}
