import type { ReactNode } from 'react';
import MarkdownDisplay, { AstRenderer } from 'react-native-markdown-display';

import { markdownParser } from '@/lib/markdown';

import { MarkdownContext, type MarkdownOptions } from './MarkdownContext';
import { RENDER_RULES } from './renderRules';

const renderer = new AstRenderer(RENDER_RULES, {});

interface MarkdownProps extends Partial<MarkdownOptions> {
  source: string;
}

/** Safe for untrusted text: HTML stays text, and only https and in-app links open. */
export function Markdown({ source, textScale = 1, resolveImage }: MarkdownProps): ReactNode {
  return (
    <MarkdownContext value={{ textScale, resolveImage }}>
      <MarkdownDisplay renderer={renderer} markdownit={markdownParser}>
        {source}
      </MarkdownDisplay>
    </MarkdownContext>
  );
}
