import { useStore } from 'zustand';

import useApp from './useApp.js';

export default function useSelector(selector) {
  return useStore(useApp().store, selector);
}
