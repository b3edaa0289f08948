import type { Language } from '@/lib/preferences';
import type { PriceContent } from '@/lib/price';

import { seedRecords } from '../e2e/support/records';
import {
  createReferenceRecipe,
  MILK_BREAD_G,
  POUND_CAKE_G,
  SHORTBREAD_G,
} from '../fixtures/referenceRecipe';
import type { Device } from './fixtures';

const NAMES = {
  en: ['Coconut bun', 'Butter cookies', 'Butter cake', 'Milk bread'],
  my: ['အုန်းသီးပေါင်မုန့်', 'ထောပတ်ကွတ်ကီး', 'ထောပတ်ကိတ်', 'နို့ပေါင်မုန့်'],
};

const COCONUT_BUN_G = { bread_flour: 1000, coconut_milk: 700, white_sugar: 220, instant_yeast: 15 };

const KILOGRAM_PRICES_MMK = {
  bread_flour: 4200,
  cake_flour: 4600,
  all_purpose_flour: 3800,
  whole_milk: 5000,
  coconut_milk: 6000,
  white_sugar: 4000,
  unsalted_butter: 32_000,
  whole_egg: 8000,
  whole_milk_powder: 25_000,
  instant_yeast: 28_000,
};

/** Signs in with four recipes, and a price for every ingredient but salt and baking powder. */
export async function signInWithSampleRecords(device: Device, language: Language) {
  const [bun, cookies, cake, bread] = NAMES[language];
  const recipes = [
    createReferenceRecipe(COCONUT_BUN_G, { name: bun, productType: 'sweet_dough', yieldCount: 32 }),
    createReferenceRecipe(SHORTBREAD_G, { name: cookies, productType: 'cookie', yieldCount: 80 }),
    createReferenceRecipe(POUND_CAKE_G, { name: cake, productType: 'butter_cake', yieldCount: 4 }),
    createReferenceRecipe(MILK_BREAD_G, { name: bread, yieldCount: 24 }),
  ];
  const prices = Object.entries(KILOGRAM_PRICES_MMK).map(([id, packPriceMmk]): PriceContent => ({
    ingredientKey: `ref:${id}`,
    packG: 1000,
    packAmount: 1,
    packUnit: 'kg',
    packPriceMmk,
  }));

  const { profile } = await device.signIn({ path: null });
  const [bunId, cookiesId, cakeId, breadId] = await seedRecords(device.page, profile.id, {
    recipes,
    prices,
  });
  return { bunId, cookiesId, cakeId, breadId };
}
