import { createContext } from 'react';

/** Lets a field in error ask its page to scroll to it. */
export const ErrorSpotContext = createContext(null);
