import useActions from './useActions.js';
import useSelector from './useSelector.js';
import useToast from './useToast.js';

/** `[unit, setUnit]`, remembered on this phone. */
export default function useWeightUnit() {
  const actions = useActions();
  const toast = useToast();
  const unit = useSelector((state) => state.preferences.weightUnit);
  return [unit, (next) => actions.setPreference('weightUnit', next).catch(toast.showFailure)];
}
