import { StyleSheet } from 'react-native';

import Column from '../../components/Column.js';
import Notice from '../../components/Notice.js';
import useSelector from '../../hooks/useSelector.js';
import { space } from '../../theme.js';

const OFFLINE = 'Offline — changes saved on this phone';

export default function SyncBanner({ flush }) {
  const text = useSelector((state) => (state.offline ? OFFLINE : state.syncFailure));
  if (!text) return null;
  const notice = <Notice icon="cloud-off-outline" text={text} strong />;
  return flush ? notice : <Column style={styles.banner}>{notice}</Column>;
}

const styles = StyleSheet.create({
  banner: { paddingTop: space.sm },
});
