import useSelector from './useSelector.js';

export default function useToday() {
  return useSelector((state) => state.today);
}
