import { resolveApiBaseUrl } from './apiBaseUrl';

test('a release build accepts an HTTPS address', () => {
  expect(resolveApiBaseUrl('https://api.example/', true)).toBe('https://api.example');
});

test('a release build refuses an HTTP address', () => {
  expect(() => resolveApiBaseUrl('http://api.example', true)).toThrow('must use HTTPS');
});

test('a development build accepts an HTTP address', () => {
  expect(resolveApiBaseUrl('http://localhost:5000', false)).toBe('http://localhost:5000');
});

test('a missing address names the variable', () => {
  expect(() => resolveApiBaseUrl(undefined, false)).toThrow('EXPO_PUBLIC_API_URL');
});
