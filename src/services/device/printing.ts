import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { createFileName } from '@/lib/fileName';

import { PAGE_MARGIN_PT, type Printing } from '../printing';
import { hasErrorCode } from './errorCode';

const A4_SIZE_PT = { width: 595, height: 842 };

async function renderPdf(html: string): Promise<File> {
  const { uri } = await printToFileAsync({
    html,
    ...A4_SIZE_PT,
    margins: {
      top: PAGE_MARGIN_PT,
      right: PAGE_MARGIN_PT,
      bottom: PAGE_MARGIN_PT,
      left: PAGE_MARGIN_PT,
    },
    // Android otherwise applies the system font size to the page.
    textZoom: 100,
  });
  return new File(uri);
}

export const printing: Printing = {
  async readFontBase64(fontAsset) {
    const asset = await Asset.fromModule(fontAsset).downloadAsync();
    return new File(asset.localUri ?? asset.uri).base64();
  },

  async printHtml(html) {
    const { uri } = await renderPdf(html);
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects with this code when the user dismisses the print dialog.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },

  async sharePdf(html, title) {
    const file = await renderPdf(html);
    const namedFile = new File(Paths.cache, createFileName(title, 'pdf'));
    await file.move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, {
      mimeType: 'application/pdf',
      UTI: 'com.adobe.pdf',
      dialogTitle: title,
    });
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
