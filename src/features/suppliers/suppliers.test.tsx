import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { SUPPLIERS } from '@test/fixtures/suppliers';
import { pressButton, pressControl, pressText, typeText } from '@test/interactions';
import { renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), openURL: jest.fn() }));

async function renderDirectory({
  url = '/suppliers',
  suppliers = SUPPLIERS,
  isOnline = true,
} = {}) {
  const services = createTestServices();
  services.fakeApi.on('GET /suppliers', () => suppliers);
  services.setOnline(isOnline);
  await renderApp({ url, services });
  await waitFor(() => expect(screen.queryByRole('progressbar')).toBeNull());
  return services;
}

async function chooseCity(name) {
  await pressButton('All cities');
  await typeText('Search for a city', name);
  await pressControl('radio', new RegExp(`^${name}`));
}

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
});

test('the city and category filters combine', async () => {
  await renderDirectory();

  await chooseCity('ရန်ကုန်');
  await pressControl('radio', 'Packaging');

  expect(screen.getByTestId('supplier-card')).toHaveTextContent(/^Sample Boxes/);
});

test('the last of 200 cities narrows a directory of 2,000 suppliers', async () => {
  const suppliers = Array.from({ length: 2000 }, (_, index) => ({
    ...SUPPLIERS[0],
    id: `supplier-${index}`,
    city: `Town ${index % 200}`,
  }));
  await renderDirectory({ suppliers });

  await chooseCity('Town 199');

  expect(screen.getByText('10 found')).toBeOnTheScreen();
});

test('opening a supplier does not fetch the directory again', async () => {
  const services = await renderDirectory();

  await pressText('Sample Boxes');

  expect(services.fakeApi.getRequests('GET /suppliers')).toHaveLength(1);
});

test('search finds a supplier by product', async () => {
  await renderDirectory();

  await typeText('Search by name or product', 'BUTTER');

  expect(screen.getByTestId('supplier-card')).toHaveTextContent(/^Sample Dairy/);
});

test('filters that match nothing can be cleared with one press', async () => {
  await renderDirectory();
  await chooseCity('ရန်ကုန်');
  await pressControl('radio', 'Dairy');

  await pressButton('Show all suppliers');

  expect(screen.getAllByTestId('supplier-card')).toHaveLength(3);
});

test('an empty directory explains itself', async () => {
  await renderDirectory({ suppliers: [] });

  expect(screen.getByText('No suppliers yet')).toBeOnTheScreen();
});

test('offline, the directory shows the offline message', async () => {
  await renderDirectory({ isOnline: false });

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+959250000013'],
  ['Message', 'sms:+959250000013'],
])('%s opens %s', async (buttonName, expectedUrl) => {
  await renderDirectory();
  await pressText('Sample Boxes');

  await pressButton(buttonName);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a landline has no message button', async () => {
  await renderDirectory({ url: '/suppliers/dairy' });

  expect(screen.getByRole('button', { name: 'Call' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
});

test('a device that cannot call shows the number', async () => {
  jest.mocked(openURL).mockRejectedValue(new Error('No activity found'));
  await renderDirectory({ url: '/suppliers/boxes' });

  await pressButton('Call');

  expect(screen.getByText(/The number is \+95 9 250 000 013/)).toBeOnTheScreen();
});

test('a link to a removed supplier leads to the directory', async () => {
  await renderDirectory({ url: '/suppliers/removed' });

  await pressButton('Show all suppliers');

  expect(screen.getAllByTestId('supplier-card')).toHaveLength(3);
});
