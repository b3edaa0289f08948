import { screen } from '@testing-library/react-native';

import { pressText } from '@test/interactions';
import { renderApp } from '@test/renderApp';

test("About shows the app's version", async () => {
  await renderApp({ url: '/about' });

  expect(screen.getByText('Version 1.0.0')).toBeOnTheScreen();
});

test('the data sources name the standards that the phone holds', async () => {
  await renderApp({ url: '/about' });

  expect(screen.getByText('GB 2760')).toBeOnTheScreen();
});

test("a standard's version reads in Burmese", async () => {
  await renderApp({ url: '/about', settings: { language: 'my' } });

  expect(screen.getByText(/2025-02-08 မှစ၍ အာဏာတည်/)).toBeOnTheScreen();
});

test("a package opens its licence's text", async () => {
  await renderApp({ url: '/about' });

  await pressText('Open-source licences');
  await pressText('@expo-google-fonts/noto-sans-myanmar');

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});
