import { screen } from '@testing-library/react-native';

import { renderUi } from '@test/renderUi';

import { Card } from './Card';
import { Text } from './Text';

test("uses the variant's font for Latin text", () => {
  renderUi(<Text variant="heading">Milk bread</Text>);

  expect(screen.getByText('Milk bread')).toHaveStyle({ fontFamily: 'BricolageGrotesque_700Bold' });
});

test('uses Noto with a tall line when any character is Myanmar', () => {
  renderUi(<Text>Sponge ကိတ်</Text>);

  expect(screen.getByText('Sponge ကိတ်')).toHaveStyle({
    fontFamily: 'NotoSansMyanmar_400Regular',
    fontSize: 14,
    lineHeight: 27,
  });
});

test('uses the Myanmar line height when only a nested text is Burmese', () => {
  renderUi(
    <Text testID="outer">
      24 <Text>ခု</Text>
    </Text>,
  );

  expect(screen.getByTestId('outer')).toHaveStyle({ lineHeight: 27 });
});

test('uses Noto for Myanmar digits', () => {
  renderUi(<Text variant="number">၅၂၅</Text>);

  expect(screen.getByText('၅၂၅')).toHaveStyle({ fontFamily: 'NotoSansMyanmar_700Bold' });
});

test('keeps Latin digits in the number font beside a Burmese unit', () => {
  renderUi(<Text variant="number">525 ကျပ်</Text>);

  expect(screen.getByText('525')).toHaveStyle({ fontFamily: 'SpaceGrotesk_700Bold' });
});

test('upper-cases an English label', () => {
  renderUi(<Text variant="label">Cost</Text>);

  expect(screen.getByText('Cost')).toHaveStyle({ textTransform: 'uppercase' });
});

test.each(['Sponge ကိတ်', 'ppm', 'Target pH', 'Weight (g)'])('keeps the case of %s', (label) => {
  renderUi(<Text variant="label">{label}</Text>);

  expect(screen.getByText(label)).not.toHaveStyle({ textTransform: 'uppercase' });
});

test('stays dark on a yellow card in the dark theme', () => {
  renderUi(
    <Card fill="accent">
      <Text>525</Text>
    </Card>,
    { colorScheme: 'dark' },
  );

  expect(screen.getByText('525')).toHaveStyle({ color: '#26170F' });
});

test('the system font scale enlarges the font and its line equally', () => {
  renderUi(<Text>ကိတ်</Text>, { fontScale: 1.5 });

  expect(screen.getByText('ကိတ်')).toHaveStyle({ fontSize: 21, lineHeight: 40.5 });
  expect(screen.getByText('ကိတ်')).toHaveProp('allowFontScaling', false);
});

test('maxFontSizeMultiplier also limits the line height', () => {
  renderUi(<Text maxFontSizeMultiplier={1.5}>ကိတ်</Text>, { fontScale: 2 });

  expect(screen.getByText('ကိတ်')).toHaveStyle({ fontSize: 21, lineHeight: 40.5 });
});

test('aria-live reaches the native text as a live region', () => {
  renderUi(<Text aria-live="polite">Saved</Text>);

  expect(screen.getByText('Saved')).toHaveProp('accessibilityLiveRegion', 'polite');
});
