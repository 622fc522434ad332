import { useContext } from 'react';

import { AppContext } from './AppContext.js';

export default function useApp() {
  return useContext(AppContext);
}
