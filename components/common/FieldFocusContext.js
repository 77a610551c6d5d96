import { createContext } from 'react';

/** Receives the view of the focused field, or null on blur, so that it can be kept visible. */
const FieldFocusContext = createContext(() => {});

export default FieldFocusContext;
