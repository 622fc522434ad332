import { createContext } from 'react';

/** The `scrollActions` of useFormScroll. Null outside a FormPage. */
export const FormScrollContext = createContext(null);
