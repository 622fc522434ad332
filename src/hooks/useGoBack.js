import { useNavigation } from '@react-navigation/native';

/** Goes back or, on a screen that was opened by a link, to the screen that it belongs under. */
export default function useGoBack(parent, params) {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace(parent, params);
  };
}
