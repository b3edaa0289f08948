import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

type StyleArgument = string | number | boolean | undefined;

/**
 * Builds the style for each combination of arguments once. The renderer skips a style object that
 * it has already seen, so the kit's most numerous components take theirs from here.
 */
export function memoizeStyle<Args extends StyleArgument[], Style extends ViewStyle | TextStyle>(
  buildStyle: (...args: Args) => Style,
): (...args: Args) => Style {
  const stylesByKey = new Map<string, Style>();

  return (...args) => {
    const key = args.join();
    const style = stylesByKey.get(key) ?? StyleSheet.create({ style: buildStyle(...args) }).style;
    stylesByKey.set(key, style);
    return style;
  };
}
