import {
  GUIDE_PAGES,
  INGREDIENTS,
  PRESERVATIVES,
  SHELF_LIFE_RULES,
  STANDARDS,
} from '@test/fixtures/referenceData';

export function addReferenceRoutes(on) {
  on('GET /ingredients', () => INGREDIENTS);
  on('GET /standards', () => STANDARDS);
  on('GET /preservatives', () => PRESERVATIVES);
  on('GET /shelf-life-rules', () => SHELF_LIFE_RULES);
  on('GET /guide', () => GUIDE_PAGES);
}
