import useSelector from './useSelector.js';

export default function useActions() {
  return useSelector((state) => state.actions);
}
