import { PAGE_MARGIN_PT, type Printing } from '@/services/printing';
import { fontFamilies, themes } from '@/theme';
import { FONT_ASSETS } from '@/ui/fonts';

const { colors } = themes.light;

const FONT_FACES = [
  { family: 'Text', weight: 400, asset: FONT_ASSETS[fontFamilies.body] },
  { family: 'Text', weight: 700, asset: FONT_ASSETS[fontFamilies.bodyBold] },
  { family: 'Heading', weight: 700, asset: FONT_ASSETS[fontFamilies.heading] },
  { family: 'Number', weight: 700, asset: FONT_ASSETS[fontFamilies.number] },
  { family: 'Myanmar', weight: 400, asset: FONT_ASSETS[fontFamilies.myanmar] },
  { family: 'Myanmar', weight: 700, asset: FONT_ASSETS[fontFamilies.myanmarBold] },
];

/** The fonts are embedded because a phone's own Burmese font may be Zawgyi, or absent. */
export async function loadFontStyles(printing: Printing): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(async ({ family, weight, asset }) => {
      const source = `url(data:font/ttf;base64,${await printing.readFontBase64(asset)})`;
      return `@font-face { font-family: ${family}; font-weight: ${weight}; src: ${source}; }`;
    }),
  );
  return rules.join('\n');
}

// Borders and weights carry the meaning, so that the page reads on a monochrome printer.
export const PAGE_STYLES = `
@page { size: A4; margin: ${PAGE_MARGIN_PT}pt; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { font: 400 10.5pt/1.7 Text, Myanmar, sans-serif; color: ${colors.text}; }
body, h1, h2, p, dl, dd { margin: 0; overflow-wrap: break-word; }
header { display: flex; justify-content: space-between; padding-bottom: 4pt; font-weight: 700;
  border-bottom: 3pt solid ${colors.accent}; }
h1 { margin-top: 6pt; font: 700 22pt/1.6 Heading, Myanmar, sans-serif; }
h2 { margin-top: 10pt; font: 700 12pt/1.7 Heading, Myanmar, sans-serif; page-break-after: avoid; }
dt, th, small, footer, .subtitle { color: ${colors.textSecondary}; }
dd, .value { font-family: Number, Myanmar, sans-serif; font-weight: 700; }
dl { display: flex; flex-wrap: wrap; margin: 0 -3pt; }
dl div { flex: auto; margin: 3pt; padding: 2pt 8pt; border: 0.5pt solid ${colors.fieldBorder};
  border-radius: 9pt; page-break-inside: avoid; }
dt { font-size: 9pt; }
.headline { margin-top: 2pt; }
.headline div { flex: 1; border: 1.5pt solid ${colors.outline}; background: ${colors.background}; }
.headline dd { font-size: 16pt; line-height: 1.5; }
.warning { margin-top: 4pt; padding: 4pt 10pt; border: 2pt solid ${colors.danger};
  border-left-width: 10pt; border-radius: 9pt; color: ${colors.dangerText}; font-weight: 700; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; }
tr, .no-page-break { page-break-inside: avoid; }
th, td { padding: 1pt 0; text-align: right; border-bottom: 0.5pt solid ${colors.fieldBorder}; }
th { width: 88pt; font-size: 9pt; border-bottom: 1.5pt solid ${colors.outline}; }
th:first-child, td:first-child { width: auto; text-align: left; }
td { font-size: 11pt; }
td:nth-child(2) { font-size: 13pt; line-height: 1.5; }
td:nth-child(n + 3) { font-size: 10pt; color: ${colors.textSecondary}; }
small { margin-left: 4pt; font-size: 8.5pt; }
.checkbox { display: inline-block; width: 10pt; height: 10pt; margin-right: 8pt;
  vertical-align: -1pt; border: 1pt solid ${colors.outline}; border-radius: 3pt; }
.total td { font-weight: 700; border-top: 1.5pt solid ${colors.outline}; border-bottom: 0; }
.text { white-space: pre-wrap; }
footer { margin-top: 8pt; padding-top: 4pt; font-size: 8.5pt; page-break-inside: avoid;
  border-top: 0.5pt solid ${colors.fieldBorder}; }
@media screen { body { max-width: 515pt; margin: ${PAGE_MARGIN_PT}pt auto; } }
`;
