import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { printing } from './printing';

jest.mock('expo-asset', () => ({}));
jest.mock('react-native', () => ({}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/random.pdf' })),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function createFile(...segments) {
    return { uri: segments.join('/'), move: async () => {} };
  },
}));

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

test('the PDF is rendered at A4 size', async () => {
  await printing.printHtml('<p>');

  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ html: '<p>', width: 595, height: 842 }),
  );
});

test('dismissing the iOS print dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printing.printHtml('<p>')).resolves.toBeUndefined();
});

test('a failed print job is an error', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printing.printHtml('<p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});

test('a shared PDF is named after its title', async () => {
  await printing.sharePdf('<p>', 'Milk bread');

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/Milk-bread.pdf',
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});
