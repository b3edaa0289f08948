import { listRecipes } from '@test/fixtures/records';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { addIngredients, openEditor, typeWeight } from '@test/editorSteps';
import { buildLine, buildRecipe } from '@test/fixtures/recipes';
import { pressButton, pressControl, typeText } from '@test/interactions';
import { advanceTime, renderApp } from '@test/renderApp';

const EIGHT_INGREDIENTS = [
  'Bread flour',
  'Water',
  'White sugar',
  'Salt',
  'Instant yeast',
  'Whole egg',
  'Unsalted butter',
  'Whole milk',
];

async function enterNewRecipe() {
  const app = await renderApp();
  await pressButton('Create recipe');
  await typeText('Name', 'Milk bread');
  await addIngredients(['Bread flour', 'Water']);
  await typeWeight('Bread flour', '1000');
  await typeWeight('Water', '600');
  return app;
}

afterEach(() => jest.restoreAllMocks());

describe('a new recipe', () => {
  test('is saved with its flour line flagged from the category', async () => {
    const app = await enterNewRecipe();

    await pressButton('Save');

    expect(listRecipes(app)).toMatchObject([
      {
        name: 'Milk bread',
        lines: [
          { ingredientRefId: 'bread_flour', weightG: 1000, isFlour: true },
          { ingredientRefId: 'water', weightG: 600, isFlour: false },
        ],
      },
    ]);
  });

  test('is saved once when Save is pressed twice', async () => {
    const app = await enterNewRecipe();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(listRecipes(app)).toHaveLength(1);
  });

  test('is replaced by its detail screen, which leads back to the list', async () => {
    const app = await enterNewRecipe();
    await pressButton('Save');

    await pressButton('Back');

    expect(app.getPathname()).toBe('/');
  });

  test('needs a name and an ingredient', async () => {
    await renderApp({ url: '/recipes/new' });

    await pressButton('Save');

    expect(screen.getByText('Fill this in')).toBeOnTheScreen();
    expect(screen.getByText('Add at least one ingredient')).toBeOnTheScreen();
  });

  // The name has the focus on opening, and "next" leads through every later field, so none of
  // them takes a tap. The end-to-end suite checks the focus order. The target is 20 taps.
  test('with 8 ingredients takes 13 taps', async () => {
    const press = jest.spyOn(fireEvent, 'press');
    const app = await renderApp();

    await pressButton('Create recipe');
    await typeText('Name', 'Sweet bun');
    await pressControl('radio', 'Sweet dough');
    await addIngredients(EIGHT_INGREDIENTS);
    for (const name of EIGHT_INGREDIENTS) await typeWeight(name, '100');
    await pressButton('Save');

    expect(listRecipes(app)[0].lines).toHaveLength(8);
    expect(press).toHaveBeenCalledTimes(13);
  });
});

describe('weights', () => {
  test('percentages and the total follow the flour weight while typing', async () => {
    await openEditor();

    await typeWeight('Bread flour', '၈ဝဝ');

    expect(screen.getAllByTestId('editor-line')[1]).toHaveTextContent(/75\.0%/);
    expect(screen.getByTestId('editor-total')).toHaveTextContent(/1,400 g/);
  });

  test.each([
    ['1,5', /The comma is unclear/],
    ['0', /Enter more than 0/],
    ['100001', /Enter at most 100,000/],
  ])('%p stays in the field with a message on its line', async (text, expectedMessage) => {
    await openEditor();
    await typeWeight('Water', text);

    await pressButton('Save');

    expect(screen.getAllByTestId('editor-line')[1]).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Weight of Water')).toHaveDisplayValue(text);
  });

  test('0.125 kg reopens as 125 g', async () => {
    await openEditor();
    await pressControl('radio', 'kg');
    await typeWeight('Water', '0.125');
    await pressButton('Save');

    await pressButton('Edit');

    expect(screen.getByLabelText('Weight of Water')).toHaveDisplayValue('125');
  });

  test('a save in another unit changes no untouched weight', async () => {
    const { getRecipe } = await openEditor(buildRecipe(), { settings: { unitSystem: 'imperial' } });
    await pressControl('radio', 'lb');
    await typeWeight('Water', '1');

    await pressButton('Save');

    expect(getRecipe().lines.map((line) => line.weightG)).toEqual([1000, 453.59237]);
  });

  test('the picker refuses line 201', async () => {
    const lines = Array.from({ length: 200 }, (_, index) =>
      buildLine('water', 1, { id: `${index}` }),
    );
    await openEditor(buildRecipe({ lines }));
    fireEvent.press(screen.getByLabelText('Add ingredients'));
    await advanceTime();

    fireEvent.press(screen.getByText('Salt'));

    expect(screen.getByText('A recipe can have at most 200 ingredients')).toBeOnTheScreen();
  });
});

describe('saving an existing recipe', () => {
  test('keeps a field that changed while the editor was open', async () => {
    const { user, recipeId, getRecipe } = await openEditor();
    await typeText('Name', 'Bun');
    act(() => user.recipes.updateRecipe(recipeId, { bakingLossPct: 12, yieldCount: 24 }));

    await pressButton('Save');

    expect(getRecipe()).toMatchObject({ name: 'Bun', bakingLossPct: 12, yieldCount: 24 });
  });

  test('writes no other recipe', async () => {
    const { user, recipeId } = await openEditor(buildRecipe(), {
      prepare: ({ recipes }) => recipes.createRecipe(buildRecipe({ name: 'Other' })),
    });
    await typeText('Name', 'Bun');
    const set = jest.spyOn(user.storage, 'set');

    await pressButton('Save');

    const recordKeys = set.mock.calls
      .map(([key]) => key)
      .filter((key) => key.startsWith('recipe/'));
    expect(new Set(recordKeys)).toEqual(new Set([`recipe/${recipeId}`]));
  });

  test('writes no revision when nothing changed', async () => {
    const { getRecipe } = await openEditor();
    const { revisionId } = getRecipe();

    await pressButton('Save');

    expect(getRecipe().revisionId).toBe(revisionId);
  });

  test('on a full disk reports the failure and keeps the form', async () => {
    const { user } = await openEditor();
    jest.spyOn(user.storage, 'set').mockImplementation(() => {
      throw new Error('ENOSPC');
    });
    await typeText('Name', 'Bun');

    await pressButton('Save');

    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bun');
  });
});

describe('unsaved changes', () => {
  test('an unchanged form closes without a question', async () => {
    const { getPathname, recipeId } = await openEditor();

    await pressButton('Back');

    expect(getPathname()).toBe(`/recipes/${recipeId}`);
  });

  test('"Keep editing" stays in the form', async () => {
    await enterNewRecipe();
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Milk bread');
  });

  test('a restart recovers them, invalid text included', async () => {
    const { services, unmount } = await enterNewRecipe();
    await typeWeight('Water', '1,5');
    unmount();
    await renderApp({ services });

    await pressButton('Continue editing');

    expect(screen.getByLabelText('Weight of Water')).toHaveDisplayValue('1,5');
  });

  test('a recovered draft can be saved without another change', async () => {
    const { services, unmount } = await enterNewRecipe();
    unmount();
    const app = await renderApp({ services, url: '/recipes/new' });

    await pressButton('Save');

    expect(listRecipes(app)).toHaveLength(1);
  });

  test.each([
    ['saved', ['Save']],
    ['discarded', ['Back', 'Discard']],
  ])('a %s form leaves no draft', async (_outcome, buttonNames) => {
    const { services, unmount } = await enterNewRecipe();
    for (const name of buttonNames) await pressButton(name);
    unmount();

    await renderApp({ services, url: '/recipes/new' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });
});
