import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createI18n } from '@/i18n/createI18n';

import { translateCitation } from './translateCitation';

const SEED_CSV = readFileSync(join(__dirname, '../../../server/seed/standards.csv'), 'utf8');

test.each([
  [
    '2024 (issued 2024-02-08, effective 2025-02-08)',
    '2024 (2024-02-08 တွင် ထုတ်ပြန်, 2025-02-08 မှစ၍ အာဏာတည်)',
  ],
  ['GB 2760-2024, Table A.1, PDF page 104', 'GB 2760-2024, ဇယား A.1, PDF စာမျက်နှာ 104'],
  ['GSFA Online, undated copy', 'GSFA Online, ရက်စွဲမပါသော မိတ္တူ'],
  [
    'propionate bread rows as amended by 2016/683',
    'ပေါင်မုန့်အတွက် ပရိုပီယွန်နိတ် ပမာဏများကို 2016/683 အရ ပြင်ဆင်ထားသည်',
  ],
  ['https://example.org/issued/Table', 'https://example.org/issued/Table'],
])('%s reads in Burmese as %s', (citation, expected) => {
  expect(translateCitation(citation, createI18n('my').t)).toBe(expected);
});

test('the seed is unchanged in English', () => {
  expect(translateCitation(SEED_CSV, createI18n('en').t)).toBe(SEED_CSV);
});
