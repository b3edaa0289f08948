/** Caches `compute` by the identity of its argument, so that selectors return stable objects. */
export function memoizeByIdentity<Input extends object, Output, Rest extends unknown[]>(
  compute: (input: Input, ...rest: Rest) => Output,
): (input: Input, ...rest: Rest) => Output {
  const outputs = new WeakMap<Input, Output>();
  return (input, ...rest) => {
    if (!outputs.has(input)) outputs.set(input, compute(input, ...rest));
    return outputs.get(input) as Output;
  };
}
