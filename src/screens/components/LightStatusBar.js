import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';

/** White status icons, for as long as a dark screen is in front. */
export default function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
