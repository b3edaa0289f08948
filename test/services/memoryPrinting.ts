/** Records each document instead of opening a system dialog. */
export function createMemoryPrinting() {
  return {
    readFontBase64: async () => 'Rk9OVA==',
    printHtml: jest.fn(async () => {}),
    sharePdf: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
  };
}
