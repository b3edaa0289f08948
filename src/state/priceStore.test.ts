import { buildPriceContent, createStoreDependencies } from '@test/fixtures/records';
import { createMemoryStorage } from '@test/services/memoryStorage';

import { createPriceStore } from './priceStore';

const openStore = (storage = createMemoryStorage()) =>
  createPriceStore(createStoreDependencies(storage));

it('keeps the latest price of an ingredient across a restart', () => {
  const storage = createMemoryStorage();
  const store = openStore(storage);
  store.savePrice(buildPriceContent({ packPriceMmk: 3000 }));

  store.savePrice(buildPriceContent({ packPriceMmk: 3500 }));

  expect(openStore(storage).getPrices().get('custom:flour').packPriceMmk).toBe(3500);
});

it('omits a deleted price', () => {
  const store = openStore();
  store.savePrice(buildPriceContent());

  store.deletePrice('custom:flour');

  expect(store.getPrices().size).toBe(0);
});

it('refuses price 5,001', () => {
  const store = openStore();
  store.savePrice(buildPriceContent());
  const template = store.records.read('custom:flour');
  store.records.write(
    new Map(Array.from({ length: 4_999 }, (_, index) => [`ref:${index}`, template])),
  );

  expect(() => store.savePrice(buildPriceContent({ ingredientKey: 'ref:salt' }))).toThrow(
    expect.objectContaining({ code: 'price_limit' }),
  );
});
