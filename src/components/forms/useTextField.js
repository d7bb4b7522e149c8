import { useState } from 'react';

/** The state of a TextField whose error clears on the next edit. */
export function useTextField(initialText = '') {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);
  const onChangeText = nextText => {
    setText(nextText);
    setError(null);
  };
  return { text, setError, fieldProps: { value: text, error, onChangeText } };
}
