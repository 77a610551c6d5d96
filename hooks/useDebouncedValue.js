import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export const useDebouncedValue = (value, delayMs = DEBOUNCE_DELAY_MS) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
};
