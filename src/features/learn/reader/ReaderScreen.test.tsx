import { act, fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { pressButton, pressText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';
import { createTestServices } from '@test/services/createTestServices';

/** The title, the six blocks of the flour chapter, and the end. */
const BLOCK_COUNT = 8;

async function renderOffline(url) {
  const services = createTestServices();
  return renderApp({
    url,
    services,
    prepare: async (user) => {
      await user.chapterDownloads.downloadChapters(['flour']);
      services.setOnline(false);
    },
  });
}

function layOutBlocks(blockHeight) {
  const scrollView = screen.getByTestId('reader-scroll');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 400 } } });
  for (const block of screen.getAllByTestId(/^block-/)) {
    fireEvent(block, 'layout', { nativeEvent: { layout: { height: blockHeight } } });
  }
  fireEvent(scrollView, 'contentSizeChange', 390, BLOCK_COUNT * blockHeight);
}

function scrollTo(y, blockHeight) {
  fireEvent.scroll(screen.getByTestId('reader-scroll'), {
    nativeEvent: { contentOffset: { y }, contentSize: { height: BLOCK_COUNT * blockHeight } },
  });
}

const getLastScrollTarget = () => jest.mocked(ScrollView.prototype.scrollTo).mock.lastCall[0].y;

test('offline, a downloaded chapter shows its text and local images', async () => {
  await renderOffline('/learn/flour');

  expect(screen.getByText('Flour is milled wheat.')).toBeOnTheScreen();
  expect(screen.getAllByTestId('markdown-image')[0].props.source[0].uri).toMatch(/^file:/);
});

test('offline, a chapter that is not downloaded shows the offline message', async () => {
  await renderOffline('/learn/yeast');

  expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
});

test('the chapter opens by itself when the network returns', async () => {
  const { services } = await renderOffline('/learn/yeast');

  act(() => services.setOnline(true));
  await advanceTime();

  expect(screen.getByText('Yeast makes gas.')).toBeOnTheScreen();
});

test('an unknown chapter says that it is not available', async () => {
  await renderApp({ url: '/learn/unknown' });

  expect(screen.getByText('This is no longer available.')).toBeOnTheScreen();
});

test('a section link scrolls to its heading', async () => {
  await renderApp({ url: '/learn/flour?section=gluten' });

  layOutBlocks(200);

  expect(getLastScrollTarget()).toBe(800);
});

test('the contents scroll to the chosen section', async () => {
  await renderApp({ url: '/learn/flour' });
  layOutBlocks(200);

  await pressButton('Contents');
  await pressButton('Kernel');

  expect(getLastScrollTarget()).toBe(400);
});

test('the position returns after a restart with taller text', async () => {
  const { services, unmount } = await renderApp({ url: '/learn/flour' });
  layOutBlocks(200);
  scrollTo(500, 200);
  unmount();

  await renderApp({ url: '/learn/flour', services });
  layOutBlocks(300);

  expect(getLastScrollTarget()).toBeCloseTo(750, -1);
});

test('a scroll event during a layout pass does not move the position', async () => {
  await renderApp({ url: '/learn/flour' });
  layOutBlocks(200);
  scrollTo(500, 200);

  scrollTo(900, 300);
  layOutBlocks(300);

  expect(getLastScrollTarget()).toBeCloseTo(750, -1);
});

test('larger text applies to the chapter', async () => {
  await renderApp({ url: '/learn/flour' });

  await pressButton('Text size');
  await pressButton('Larger text');

  const paragraph = screen.getByText('Flour is milled wheat.', { includeHiddenElements: true });
  // Jest's presets report a system font scale of 2.
  expect(paragraph).toHaveStyle({ fontSize: 2 * 17 });
});

test('the end of a chapter leads to the next one', async () => {
  await renderApp({ url: '/learn/flour' });

  await pressText('Next chapter');

  expect(screen.getByText('Yeast makes gas.')).toBeOnTheScreen();
});
