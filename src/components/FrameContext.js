import { createContext } from 'react';

/** What a `Frame` asks of its body: `{ header, footer }` to scroll, and whether it `isLowest`. */
export const FrameContext = createContext({});
