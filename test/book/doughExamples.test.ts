import { calculateWaterTemperature, planWater } from '@/lib/waterTemperature';
import { convertYeast } from '@/lib/yeast';

import { readSection } from './chapterText';

const SUMMER_KITCHEN = { roomC: 32, flourC: 31, frictionC: 12 };

test('02-yeast states the instant yeast that replaces 30 g of fresh yeast', () => {
  expect(readSection('02-yeast', 'worked-example')).toContain(
    `= ${convertYeast(30, 'fresh', 'instant')} g`,
  );
});

test.each([
  { fileStem: '02-yeast', targetC: 27, waterG: 620 },
  { fileStem: '07-techniques', targetC: 26, waterG: 1200 },
])('$fileStem states the water temperature and the ice', ({ fileStem, targetC, waterG }) => {
  const requiredC = calculateWaterTemperature({ ...SUMMER_KITCHEN, targetC });
  const { iceG, tapWaterG } = planWater(requiredC, 30, waterG);
  const example = readSection(fileStem, 'worked-example');

  expect(example).toContain(`**${requiredC} °C**`);
  expect(example).toContain(`${iceG} g`);
  expect(example).toContain(`${tapWaterG} g**`);
});
