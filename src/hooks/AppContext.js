import { createContext } from 'react';

/** Holds `{ store, services, toasts }` for the hooks. */
export const AppContext = createContext(null);
