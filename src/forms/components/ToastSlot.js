import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import Column from '../../components/Column.js';
import Toast from '../../components/Toast.js';
import useToast from '../../hooks/useToast.js';

/** The current toast, on the screen in front only. */
export default function ToastSlot({ isLowest }) {
  const current = useStore(useToast(), (state) => state.toast);
  const { bottom } = useSafeAreaInsets();
  const { hide, showFailure } = useToast();
  const isFocused = useIsFocused();
  if (!current || !isFocused) return null;

  function handleUndo() {
    hide();
    current.undo().catch(showFailure);
  }

  return (
    <Column style={isLowest && { marginBottom: bottom }}>
      <Toast text={current.text} onUndo={current.undo && handleUndo} onClose={hide} />
    </Column>
  );
}
