import { pressButton } from './interactions';
import { advanceTime } from './renderApp';

/** Presses the weighing view's footer button for each name, slower than a double tap. */
export async function weighItems(...names) {
  for (const name of names) {
    await pressButton(`Weighed: ${name}`);
    await advanceTime(1000);
  }
}
