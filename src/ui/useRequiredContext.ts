import { use, type Context } from 'react';

/** Reads one of the contexts that UiProvider supplies. */
export function useRequiredContext<Value>(context: Context<Value | null>): Value {
  const value = use(context);
  if (value === null) throw new Error('The component must be rendered inside UiProvider.');
  return value;
}
