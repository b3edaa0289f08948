import { listCities } from './filterSuppliers';

function buildSuppliers(cities) {
  return cities.map((city) => ({ city, name: 'Sample', products: 'Flour', address: null }));
}

test('spellings that differ in case or spacing are one city', () => {
  expect(listCities(buildSuppliers(['Nay Pyi Taw', 'naypyitaw']))).toEqual([
    { key: 'naypyitaw', name: 'Nay Pyi Taw', supplierCount: 2 },
  ]);
});

test('the city with the most suppliers comes first', () => {
  const cities = listCities(buildSuppliers(['Bago', 'Yangon', 'Yangon']));

  expect(cities.map(({ name }) => name)).toEqual(['Yangon', 'Bago']);
});
