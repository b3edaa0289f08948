import { act, screen, within, fireEvent } from '@testing-library/react-native';

import { INGREDIENTS, SHELF_LIFE_RULES, STANDARDS } from '@test/fixtures/referenceData';
import { pressButton, pressText, typeText } from '@test/interactions';
import { advanceTime } from '@test/renderApp';
import { renderEditor } from '@test/renderEditor';
import { createErrorResponse } from '@test/services/fakeApi';

const CHAPTER = { id: 'flour', titleMy: 'ဂျုံ', titleEn: 'Flour', icon: 'wheat', bodyMy: 'စာ' };

const openChapter = () => renderEditor('chapters', [CHAPTER], 'flour');
const openSorbateLimit = () => renderEditor('standards', STANDARDS, 'gb-200-07-01');
const openBreadRule = () =>
  renderEditor('shelf-life-rules', SHELF_LIFE_RULES, 'bread_dough-ambient');

async function fillSupplier() {
  await typeText('Name', ' Example Flour ');
  await typeText('City', 'Yangon');
  await typeText('Phone number', '01 212345');
  await pressText('Dairy');
  await typeText('Products', 'Butter');
}

describe('saving', () => {
  test('a new record is sent trimmed, with null for an empty optional field', async () => {
    const { records } = await renderEditor('suppliers', [], 'new');

    await fillSupplier();
    await pressButton('Save');

    expect(records).toMatchObject([
      { name: 'Example Flour', address: null, categories: ['dairy'] },
    ]);
  });

  test('a retried create repeats its id', async () => {
    const { services } = await renderEditor('suppliers', [], 'new');
    services.fakeApi.on('POST /editor/suppliers', () => createErrorResponse(504, 'unavailable'));
    await fillSupplier();

    await pressButton('Save');
    await pressButton('Save');

    const [first, second] = services.fakeApi.getRequests('POST /editor/suppliers');
    expect(first.body.id).toMatch(/^[\da-f-]{36}$/);
    expect(second.body.id).toBe(first.body.id);
  });

  test('a retried create continues as an edit when the stored record has changed', async () => {
    const { services, records } = await renderEditor('suppliers', [], 'new');
    services.fakeApi.on('POST /editor/suppliers', ({ body }) => {
      records.push({ ...body, name: 'Renamed', order: 1, version: 2, archivedAt: null });
      return createErrorResponse(409, 'stale_version');
    });
    await fillSupplier();
    await pressButton('Save');

    await pressButton('Keep my changes');
    await pressButton('Save');

    expect(records).toMatchObject([{ name: 'Example Flour', version: 3 }]);
  });

  test('the list shows the change after a save', async () => {
    await openSorbateLimit();

    await typeText('Limit', '၀.၂၅');
    await pressButton('Save');

    expect(screen.getByText('0.25 g/kg')).toBeOnTheScreen();
  });

  test('a save revalidates the reference data on this phone', async () => {
    const { services } = await openSorbateLimit();

    await pressButton('Save');

    expect(services.fakeApi.getRequests('GET /standards')).toHaveLength(2);
  });

  test('a status other than a limit clears the limit', async () => {
    const { records } = await openSorbateLimit();

    await pressText('Not permitted');
    await pressButton('Save');

    expect(records[0]).toMatchObject({ status: 'not_permitted', maxUseGPerKg: null });
  });

  test('aliases are split at Latin and Burmese commas', async () => {
    const { records } = await renderEditor('ingredients', INGREDIENTS, 'bread_flour');

    await typeText('Other names', 'maida, ဂျုံ၊ strong flour,');
    await pressButton('Save');

    expect(records[0].aliases).toEqual(['maida', 'ဂျုံ', 'strong flour']);
  });

  test('offline, the typed text stays and the failure is shown', async () => {
    const { services } = await openChapter();
    await typeText('Title in English', 'Wheat');
    act(() => services.setOnline(false));

    await pressButton('Save');

    expect(screen.getByText('Offline — try again')).toBeOnTheScreen();
    expect(screen.getByLabelText('Title in English')).toHaveDisplayValue('Wheat');
  });

  test('leaving a changed form asks first', async () => {
    await openChapter();
    await typeText('Title in English', 'Wheat');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('validation', () => {
  test('a number out of range gets its message', async () => {
    await renderEditor('ingredients', INGREDIENTS, 'salt');

    await typeText('Water content', '120');
    await pressButton('Save');

    expect(screen.getByText('Enter at most 100')).toBeOnTheScreen();
  });

  test('a supplier needs a category', async () => {
    await renderEditor('suppliers', [], 'new');

    await pressButton('Save');

    expect(screen.getByText('Choose at least one')).toBeOnTheScreen();
  });

  test('a phone number that the server refuses is marked', async () => {
    const { services } = await renderEditor('suppliers', [], 'new');
    services.fakeApi.on('POST /editor/suppliers', () =>
      createErrorResponse(422, 'validation_failed', { details: { json: { contact: [''] } } }),
    );

    await fillSupplier();
    await pressButton('Save');

    expect(screen.getByText('Enter one Myanmar mobile or landline number')).toBeOnTheScreen();
  });
});

describe('aW bands', () => {
  test('a new band is saved before the last one', async () => {
    const { records } = await openBreadRule();

    await pressButton('Add a band');
    await typeText('Band 2: highest aW', '0.95');
    await typeText('Band 2: factor', '1.1');
    await pressButton('Save');

    expect(records[0].awFactorTable).toEqual([
      { maxAw: 0.92, factor: 1.2 },
      { maxAw: 0.95, factor: 1.1 },
      { maxAw: 1, factor: 1 },
    ]);
  });

  test.each([
    ['0.9', 'Must be above the band before'],
    ['0.98', 'The last band must end at 1'],
  ])('a last band of %s is refused', async (maxAwText, expectedMessage) => {
    await openBreadRule();

    await typeText('Band 2: highest aW', maxAwText);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('a stale edit', () => {
  async function saveAfterColleague() {
    const app = await openChapter();
    await typeText('Title in English', 'Mine');
    Object.assign(app.records[0], { version: 2, titleEn: 'Theirs', bodyMy: 'စာ\nအသစ်' });
    await pressButton('Save');
    return app;
  }

  async function chooseInSheet(name) {
    await pressButton(name);
    await advanceTime(1000);
  }

  test('shows the lines that the colleague added', async () => {
    await saveAfterColleague();

    expect(screen.getByLabelText('Added: အသစ်')).toBeOnTheScreen();
  });

  test("keeps the typed field and the colleague's other changes", async () => {
    const { records } = await saveAfterColleague();

    await chooseInSheet('Keep my changes');
    await pressButton('Save');

    expect(records[0]).toMatchObject({ version: 3, titleEn: 'Mine', bodyMy: 'စာ\nအသစ်' });
  });

  test("keeps the colleague's paragraph in a text that both changed", async () => {
    const { records } = await openChapter();
    await typeText('Text in Burmese', 'Mine\nစာ');
    Object.assign(records[0], { version: 2, bodyMy: 'စာ\nTheirs' });
    await pressButton('Save');

    await chooseInSheet('Keep my changes');
    await pressButton('Save');

    expect(records[0].bodyMy).toBe('Mine\nစာ\nTheirs');
  });

  test('still counts as unsaved after the merge', async () => {
    await saveAfterColleague();

    await chooseInSheet('Keep my changes');
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test("can be replaced by the colleague's version", async () => {
    await saveAfterColleague();

    await chooseInSheet('Drop mine, use theirs');

    expect(screen.getByLabelText('Title in English')).toHaveDisplayValue('Theirs');
  });
});

describe('archiving', () => {
  test('archives after a confirmation', async () => {
    const { records } = await openChapter();

    await pressButton('Archive');
    fireEvent.press(within(screen.getByTestId('confirm-dialog')).getByText('Archive'));
    await advanceTime();

    expect(records[0].archivedAt).not.toBeNull();
  });

  test('restores an archived record', async () => {
    const archivedChapter = { ...CHAPTER, archivedAt: '2027-01-01T00:00:00Z' };
    const { records } = await renderEditor('chapters', [archivedChapter], 'flour');

    await pressButton('Restore');

    expect(records[0].archivedAt).toBeNull();
  });
});

describe('Markdown', () => {
  test('the preview renders the typed text', async () => {
    await openChapter();
    await typeText('Text in Burmese', '## ဂလူတင် {#gluten}');

    await pressButton('Preview');

    expect(screen.getByRole('heading', { name: 'ဂလူတင်' })).toBeOnTheScreen();
  });

  test('an uploaded image joins the text that was typed during the upload', async () => {
    const { services } = await openChapter();
    let finishUpload;
    services.fakeApi.on(
      'POST /editor/images',
      () => new Promise((resolve) => (finishUpload = resolve)),
    );

    await pressButton('Add image');
    await typeText('Text in Burmese', 'စာပိုဒ်');
    finishUpload({ path: '/images/abc' });
    await advanceTime();

    expect(screen.getByLabelText('Text in Burmese')).toHaveDisplayValue(
      'စာပိုဒ်\n\n![Caption](/images/abc)',
      { normalizer: (text) => text },
    );
  });

  test('a denied photo permission says how to grant it', async () => {
    const { services } = await openChapter();
    services.photoPicker.setResult({ status: 'denied' });

    await pressButton('Add image');

    expect(screen.getByText(/Allow access to photos/)).toBeOnTheScreen();
  });
});
