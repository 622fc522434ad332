import { selectRecord } from '../store/selectors.js';
import useSelector from './useSelector.js';

/** A record, or undefined when there is no id or no such record. */
export default function useRecord(type, id, catId) {
  return useSelector((state) => id && selectRecord(state, type, id, catId));
}
