import { screen } from '@testing-library/react-native';

import { renderApp } from '@test/renderApp';

import { loadRelease, RELEASE_FILE_NAMES } from './storedData';

describe.each(RELEASE_FILE_NAMES)('offline on the storage of %s', (fileName) => {
  async function renderRelease(url) {
    const { services } = await loadRelease(fileName);
    services.setOnline(false);
    await renderApp({ url, services });
  }

  test('the list shows the recipes, and not the dismissed damage report', async () => {
    await renderRelease('/');

    expect(screen.getAllByTestId('recipe-card')).toHaveLength(5);
    expect(screen.queryByText(/Damaged recipes/)).toBeNull();
  });

  test('the editor recovers its draft', async () => {
    await renderRelease('/recipes/complete/edit');

    expect(screen.getByDisplayValue('Unsaved name')).toBeOnTheScreen();
  });
});
