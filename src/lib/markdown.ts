import MarkdownIt, { type StateCore, type Token } from 'markdown-it';

const HEADING_SLUG = /\s?\{#([\w-]+)\}$/;

/** Moves the `{#slug}` at the end of a heading into the heading's `id` attribute. */
function extractHeadingSlugs({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    const inline = tokens[index + 1];
    const slug = token.type === 'heading_open' && inline?.content.match(HEADING_SLUG)?.[1];
    if (!inline || !slug) return;
    token.attrSet('id', slug);
    inline.content = inline.content.replace(HEADING_SLUG, '');
  });
}

/** HTML in the source stays text. */
export const markdownParser = new MarkdownIt({ html: false }).use((parser) =>
  parser.core.ruler.after('block', 'heading_slugs', extractHeadingSlugs),
);

/** A top-level heading, paragraph, list, quote or table. */
export interface MarkdownBlock {
  /** `<section slug>/<index in the section>`, so that an edit to another section keeps it. */
  key: string;
  source: string;
  /** The content without markup. */
  text: string;
}

export interface MarkdownSection {
  slug: string;
  /** Null for the text before the first `##` heading. */
  title: string | null;
  blocks: MarkdownBlock[];
}

const INTRODUCTION_SLUG = 'introduction';

function getPlainText(token: Token): string {
  if (token.children) return token.children.map(getPlainText).join('');
  return token.type.endsWith('break') ? ' ' : token.content;
}

function groupTopLevelTokens(tokens: Token[]): [Token, ...Token[]][] {
  const groups: [Token, ...Token[]][] = [];
  for (const token of tokens) {
    if (token.level === 0 && token.nesting !== -1) groups.push([token]);
    else groups.at(-1)?.push(token);
  }
  return groups;
}

/** Splits `source` at its `##` headings. A missing or repeated slug becomes `section-<index>`. */
export function splitSections(source: string): MarkdownSection[] {
  const lines = source.split(/\r\n?|\n/);
  let section: MarkdownSection = { slug: INTRODUCTION_SLUG, title: null, blocks: [] };
  const sections = [section];

  for (const tokens of groupTopLevelTokens(markdownParser.parse(source, {}))) {
    const [opening] = tokens;
    const text = tokens.map(getPlainText).filter(Boolean).join(' ');
    if (opening.tag === 'h2') {
      const id = opening.attrGet('id');
      const isUsable = typeof id === 'string' && sections.every(({ slug }) => slug !== id);
      section = { slug: isUsable ? id : `section-${sections.length}`, title: text, blocks: [] };
      sections.push(section);
    }
    section.blocks.push({
      key: `${section.slug}/${section.blocks.length}`,
      source: lines.slice(...(opening.map ?? [0, 0])).join('\n'),
      text,
    });
  }
  return sections.filter(({ blocks }) => blocks.length > 0);
}
