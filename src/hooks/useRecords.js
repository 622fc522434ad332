import { useShallow } from 'zustand/react/shallow';

import { selectRecords } from '../store/selectors.js';
import useSelector from './useSelector.js';

/** The records of a type: one cat's, or with no `catId` the whole account's. */
export default function useRecords(type, catId) {
  return useSelector(useShallow((state) => selectRecords(state, type, catId)));
}
