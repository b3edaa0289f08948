import { dependencies } from '../../../package.json';
import { packages } from './licenses.json';

test('the licence list names every dependency (if not, run `npm run generate:licenses`)', () => {
  expect(packages.map(({ name }) => name)).toEqual(Object.keys(dependencies));
});
