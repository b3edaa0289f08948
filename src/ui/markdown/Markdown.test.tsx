import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';

import { renderUi } from '@test/renderUi';

import { Markdown } from './Markdown';

jest.mock('expo-linking');

const resolveImage = (path) => ({ uri: `file://${path}`, width: 300, height: 200 });

beforeEach(() => {
  jest.mocked(openURL).mockReset().mockResolvedValue(true);
});

test('a heading is shown without its slug', () => {
  renderUi(<Markdown source="## Gluten {#gluten}" />);

  expect(screen.getByRole('heading')).toHaveTextContent('Gluten');
});

test('body text uses Noto at the text scale with a line height of 1.9', () => {
  renderUi(<Markdown source="Flour" textScale={4 / 3} />);

  expect(screen.getByText('Flour')).toHaveStyle({
    fontFamily: 'NotoSansMyanmar_400Regular',
    fontSize: 20,
    lineHeight: 38,
  });
});

test('HTML stays text', () => {
  renderUi(<Markdown source='<a href="https://example.org">a</a>' />);

  expect(screen.getByText('<a href="https://example.org">a</a>')).toBeOnTheScreen();
});

test('an https link opens outside the app', () => {
  renderUi(<Markdown source="[source](https://example.org/a)" />);

  fireEvent.press(screen.getByRole('link'));

  expect(openURL).toHaveBeenCalledWith('https://example.org/a');
});

test('an in-app link opens its route', () => {
  const push = jest.spyOn(router, 'push').mockImplementation();
  renderUi(<Markdown source="[yeast](/learn/yeast?section=yeast-amount)" />);

  fireEvent.press(screen.getByRole('link'));

  expect(push).toHaveBeenCalledWith('/learn/yeast?section=yeast-amount');
});

test.each(['[a](http://example.org)', '[a](tel:123)', '[a](javascript:a)', '<ftp://example.org>'])(
  '%s is not a link',
  (source) => {
    renderUi(<Markdown source={source} />);

    expect(screen.queryByRole('link')).toBeNull();
  },
);

test('an image without a resolver shows only its caption', () => {
  renderUi(<Markdown source="![Kernel](https://example.org/a.png)" />);

  expect(screen.getByText('Kernel')).toBeOnTheScreen();
  expect(screen.queryByTestId('markdown-image')).toBeNull();
});

test('pressing an image enlarges it', () => {
  renderUi(<Markdown source="![Kernel](/images/a)" resolveImage={resolveImage} />);

  fireEvent.press(screen.getByRole('button', { name: 'Enlarge: Kernel' }));

  expect(screen.getByTestId('enlarged-image')).toBeOnTheScreen();
});

test('an image that fails to load offers a retry', () => {
  renderUi(<Markdown source="![Kernel](/images/a)" resolveImage={resolveImage} />);

  act(() => screen.getByTestId('markdown-image').props.onError({ nativeEvent: { error: '404' } }));

  expect(screen.getByText('The picture did not load. Tap to try again.')).toBeOnTheScreen();
});

test('a numeric table column is right-aligned', () => {
  renderUi(<Markdown source={'| Item | g |\n|---|---|\n| Flour | 1,000 |'} />);

  expect(screen.getByText('1,000')).toHaveStyle({ textAlign: 'right' });
});

test('an ordered list counts from its first number', () => {
  renderUi(<Markdown source={'3. Mix\n4. Knead'} />);

  expect(screen.getByText('4.')).toBeOnTheScreen();
});
