import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and its last focused value while it is covered. */
export const useValueWhileFocused = (value) => {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) setFocusedValue(value);
  return isFocused ? value : focusedValue;
};
