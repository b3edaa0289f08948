import { convertZawgyi } from './zawgyi';

test.each([
  ['with spaces', 'ေပါင္မုန္႔ ဘာေၾကာင့္ မပြတာလဲ', 'ပေါင်မုန့် ဘာကြောင့် မပွတာလဲ'],
  ['without spaces', 'ဆားမထည့္မိရင္ဘာျဖစ္မလဲ', 'ဆားမထည့်မိရင်ဘာဖြစ်မလဲ'],
  ['with English words', 'Oven 180 မွာ ကိတ္ ဖုတ္လို႔ ရလား', 'Oven 180 မှာ ကိတ် ဖုတ်လို့ ရလား'],
])('Zawgyi %s is converted', (_name, text, expected) => {
  expect(convertZawgyi(text).normalize('NFC')).toBe(expected.normalize('NFC'));
});

test.each([
  ['English', 'Why did my cake sink?'],
  ['a Unicode word that detectors classify as Zawgyi', 'ကြက်ဥ'],
  ['stacked consonants', 'ပစ္စည်း သတ္တု ကုမ္ပဏီ'],
  ['Unicode with vowels typed before their consonants', 'ေပါင်မုန့် ေရ ဘယ်ေလာက်လဲ'],
  ['Unicode with zero-width spaces', 'ရ\u200Bေ ပ\u200Bေး'],
  ['a mix of both encodings', 'ပေါင်မုန့် ကိတ္ ဖုတ္ '],
  ['Shan', 'မႂ်ႇသုင်ၶႃႈ ၶဝ်ႈမုၼ်း'],
  ["S'gaw Karen", 'တၢ်ဘျုးလီၤ'],
])('%s is unchanged', (_name, text) => {
  expect(convertZawgyi(text)).toBe(text);
});
