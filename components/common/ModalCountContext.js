import { createContext } from 'react';

/** Holds the state setter for the number of open sheets and dialogs. */
const ModalCountContext = createContext(() => {});

export default ModalCountContext;
