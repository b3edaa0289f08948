/** The page margin, which the HTML sets for Android and the print options set for iOS. */
export const PAGE_MARGIN_PT = 40;

/** Each method resolves also when the user dismisses the system's dialog. */
export interface Printing {
  /** Reads a bundled font, given the value of its import. */
  readFontBase64(fontAsset: number): Promise<string>;
  printHtml(html: string): Promise<void>;
  sharePdf(html: string, title: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
