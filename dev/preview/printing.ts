import { Asset } from 'expo-asset';

import type { Printing } from '@/services/printing';

function openInNewTab(content: string, mimeType: string): Window | null {
  const blob = new Blob([content], { type: `${mimeType};charset=utf-8` });
  return window.open(URL.createObjectURL(blob));
}

/** A browser has no share sheet and cannot write a PDF, so each document opens in a new tab. */
export const browserPrinting: Printing = {
  async readFontBase64(fontAsset) {
    const response = await fetch(Asset.fromModule(fontAsset).uri);
    const bytes = new Uint8Array(await response.arrayBuffer());
    return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  },
  async printHtml(html) {
    const tab = openInNewTab(html, 'text/html');
    tab?.addEventListener('load', () => tab.print());
  },
  sharePdf: async (html) => void openInNewTab(html, 'text/html'),
  shareText: async (text) => void openInNewTab(text, 'text/plain'),
};
