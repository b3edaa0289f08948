import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/**
 * Returns `value`, but holds the last one while another screen covers this one. A hidden screen
 * then renders a change when it is shown again, and does not delay the screen that made it.
 * `value` must keep its identity while it is unchanged.
 */
export function useFocusedValue<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [heldValue, setHeldValue] = useState(value);
  if (isFocused && heldValue !== value) setHeldValue(value);
  return isFocused ? value : heldValue;
}
