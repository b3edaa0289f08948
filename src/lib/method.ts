import { isBlank } from './text';

export interface MethodStep {
  /** The step number as typed; absent for an unnumbered line, such as a heading. */
  number?: string;
  text: string;
}

// A full stop needs a space after it, so that "1.5 kg of dough" is not step 1.
const NUMBERED_LINE = /^([0-9၀-၉]{1,2})(?:\.\s|[)။])\s*(\S.*)$/;

/** Returns one step for each line of `method` that is not blank. */
export function parseMethodSteps(method: string): MethodStep[] {
  return method
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => !isBlank(line))
    .map((line) => {
      const [, number, text = line] = NUMBERED_LINE.exec(line) ?? [];
      return { number, text };
    });
}
