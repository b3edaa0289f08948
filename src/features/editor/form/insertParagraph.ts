/** Inserts `paragraph` after the line that holds `cursorIndex`, so that no word is split. */
export function insertParagraph(source: string, cursorIndex: number, paragraph: string): string {
  const newlineIndex = source.indexOf('\n', cursorIndex);
  const lineEnd = newlineIndex === -1 ? source.length : newlineIndex;
  return [source.slice(0, lineEnd).trimEnd(), paragraph, source.slice(lineEnd).trimStart()]
    .filter(Boolean)
    .join('\n\n');
}
