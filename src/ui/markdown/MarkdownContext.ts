import { createContext } from 'react';

import type { ImageSource } from '@/lib/markdownLinks';

export interface MarkdownOptions {
  /** Multiplies every font size. */
  textScale: number;
  /** An image for which this returns undefined shows only its caption. */
  resolveImage?: (path: string) => ImageSource | undefined;
}

export const MarkdownContext = createContext<MarkdownOptions>({ textScale: 1 });
