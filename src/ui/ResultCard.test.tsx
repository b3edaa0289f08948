import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderUi } from '@test/renderUi';

import { ResultCard } from './ResultCard';

function measureFontSize(value) {
  renderUi(<ResultCard label="Cost" value={value} unit="MMK" />);
  fireEvent(screen.getByText(value), 'layout', { nativeEvent: { layout: { width: 250 } } });
  return StyleSheet.flatten(screen.getByText(value).props.style).fontSize;
}

test('shows a short value at full size', () => {
  expect(measureFontSize('525')).toBe(56);
});

test('shrinks a long value to fit a narrow card', () => {
  expect(measureFontSize('12,567,890.5')).toBeCloseTo(25);
});
