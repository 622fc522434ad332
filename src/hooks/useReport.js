import { selectReport } from '../store/selectors.js';
import useSelector from './useSelector.js';

export default function useReport(cat) {
  return useSelector((state) => cat && selectReport(state, cat));
}
