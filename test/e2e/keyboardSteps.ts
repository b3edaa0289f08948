import { expect, type Locator } from '@playwright/test';

/** Types with the keyboard alone, so `field` must receive the focus without a tap. */
export async function typeIntoFocusedField(field: Locator, text: string) {
  await expect(field).toBeFocused();
  // react-native-web selects a focused field's text in a timer, which would swallow a keystroke.
  await field.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await field.page().keyboard.type(text);
}
