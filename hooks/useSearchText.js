import { useState } from 'react';

import { MAX_SEARCH_LENGTH } from '../data/limits';
import { useDebouncedValue } from './useDebouncedValue';

/** Returns the props of a SearchField, and its debounced text as a `search` query parameter. */
export const useSearchText = () => {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim()) || undefined;
  return {
    search,
    searchFieldProps: { value: text, onChangeText: setText, maxLength: MAX_SEARCH_LENGTH },
  };
};
