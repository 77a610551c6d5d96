import { createContext, useContext } from 'react';

// A context rather than a selector, so that signed-in screens unmount at sign-out without first
// rendering with no profile.
export const MeContext = createContext(null);

/** @returns {import('../services/apiTypes').components['schemas']['Me']} */
export const useMe = () => useContext(MeContext);
