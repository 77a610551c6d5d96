import { createContext, useContext } from 'react';

export const TodayContext = createContext(null);

/** Returns today's date in the organisation's timezone. It changes at midnight. */
export const useToday = () => useContext(TodayContext);
