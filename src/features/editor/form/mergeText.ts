/** A three-way merge by line. Where both sides changed one passage, `typed` takes precedence. */
export function mergeText(base: string, typed: string, latest: string): string {
  return mergeLines(base.split('\n'), typed.split('\n'), latest.split('\n')).join('\n');
}

function mergeLines(base: string[], typed: string[], latest: string[]): string[] {
  if (isSameLines(typed, base)) return latest;
  if (isSameLines(latest, base)) return typed;

  // A line that occurs once in every version splits the text into two independent merges.
  const sharedLine = base.find((line) =>
    [base, typed, latest].every((lines) => isUniqueText(line, lines)),
  );
  if (sharedLine !== undefined) {
    const sliceBefore = (lines: string[]): string[] => lines.slice(0, lines.indexOf(sharedLine));
    const sliceAfter = (lines: string[]): string[] => lines.slice(lines.indexOf(sharedLine) + 1);
    return [
      ...mergeLines(sliceBefore(base), sliceBefore(typed), sliceBefore(latest)),
      sharedLine,
      ...mergeLines(sliceAfter(base), sliceAfter(typed), sliceAfter(latest)),
    ];
  }

  if (typed.length !== base.length || latest.length !== base.length) return typed;
  return typed.map((line, index) => (line === base[index] ? (latest[index] ?? line) : line));
}

function isSameLines(first: string[], second: string[]): boolean {
  return first.length === second.length && first.every((line, index) => line === second[index]);
}

function isUniqueText(line: string, lines: string[]): boolean {
  return line !== '' && lines.includes(line) && lines.indexOf(line) === lines.lastIndexOf(line);
}
