import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

const TABS = { weight: 'weight', visit: 'vet-record' };

/** Stands in for the screen of a deleted record, and leaves for the list that it was in. */
export default function MissingRecord({ type, catId }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    if (type === 'cat')
      navigation.reset({ routes: [{ name: navigation.getState().routeNames[0] }] });
    else if (TABS[type]) navigation.popTo('Cat', { catId, tab: TABS[type] });
    else if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace('Reminders');
  }, [isFocused, navigation, type, catId]);

  return null;
}
