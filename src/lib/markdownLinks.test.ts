import { classifyLink, resolveServerImage } from './markdownLinks';

test.each([
  ['https://example.org/a?b=1', 'https'],
  ['/learn/yeast?section=yeast-amount', 'in_app'],
  ['/standards', 'in_app'],
])('%s is a link of kind %s', (href, expectedKind) => {
  expect(classifyLink(href)).toBe(expectedKind);
});

test.each([
  'http://example.org',
  'javascript:alert(1)',
  'tel:+959123456789',
  'file:///data',
  'intent://scan',
  'data:text/html,a',
  '//example.org',
  '/\\example.org',
  'https:///path',
  'learn/yeast',
  '',
])('%p is blocked', (href) => {
  expect(classifyLink(href)).toBe('blocked');
});

test('an API image path resolves against the API address', () => {
  expect(resolveServerImage('https://api.test', '/images/ab12')).toEqual({
    uri: 'https://api.test/images/ab12',
  });
});

test.each(['https://example.org/a.png', '/images/../profile'])('image %s is not loaded', (path) => {
  expect(resolveServerImage('https://api.test', path)).toBeUndefined();
});
