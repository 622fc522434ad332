import { useRoute } from '@react-navigation/native';

import useGoBack from './useGoBack.js';
import useRecord from './useRecord.js';

/** The cat that this screen's link names, and the way back to the `tab` that it belongs under. */
export default function useRouteCat(tab) {
  const { catId } = useRoute().params;
  return { cat: useRecord('cat', catId), goBack: useGoBack('Cat', { catId, tab }) };
}
