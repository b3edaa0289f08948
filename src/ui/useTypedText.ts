import { useEffect, useState } from 'react';

/**
 * Shows typed text until the next commit. Inside a Sheet, `value` arrives one commit after the
 * keystroke; a native input would revert in between, which moves the caret and breaks composition.
 */
export function useTypedText(
  value: string,
  onChangeText: (text: string) => void,
): { value: string; onChangeText: (text: string) => void } {
  const [typedText, setTypedText] = useState<string | null>(null);

  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the state must last one commit
    if (typedText !== null) setTypedText(null);
  }, [typedText]);

  return {
    value: typedText ?? value,
    onChangeText: (text) => {
      setTypedText(text);
      onChangeText(text);
    },
  };
}
