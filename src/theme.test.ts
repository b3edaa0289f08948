import chroma from 'chroma-js';

import { fillThemes, themes } from './theme';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_BORDER_CONTRAST = 3;

const PLAIN_TEXT_COLORS = ['text', 'textSecondary', 'primaryText', 'infoText'];
const STATUSES = ['info', 'success', 'warning', 'danger'];

function createPairs(foregrounds, backgrounds) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...createPairs(
    [...PLAIN_TEXT_COLORS, 'onSurface', 'successText', 'warningText', 'dangerText'],
    ['background', 'surface', 'surfaceMuted'],
  ),
  ...STATUSES.flatMap((status) =>
    createPairs([`${status}Text`, 'text', 'primaryText'], [`${status}Surface`]),
  ),
  ...createPairs(['onFill'], ['primary', 'accent', 'info', 'success']),
  ...createPairs(['accent', 'tabIdle'], ['tabBar']),
  ['onDanger', 'danger'],
  ['onInverse', 'inverse'],
];

describe.each(['light', 'dark'])('%s theme', (colorScheme) => {
  const { colors } = themes[colorScheme];

  test.each(TEXT_PAIRS)('%s is legible on %s', (foreground, background) => {
    const contrast = chroma.contrast(colors[foreground], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(createPairs(PLAIN_TEXT_COLORS, Object.keys(fillThemes)))(
    '%s is legible inside the %s fill',
    (foreground, fill) => {
      const contrast = chroma.contrast(fillThemes[fill].colors[foreground], colors[fill]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(['background', 'surface'])('a field border is visible on %s', (background) => {
    const contrast = chroma.contrast(colors.fieldBorder, colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_BORDER_CONTRAST);
  });
});
