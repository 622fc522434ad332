import { RefreshControl } from 'react-native';

import Body from '../../components/Body.js';
import useActions from '../../hooks/useActions.js';
import useTask from '../../hooks/useTask.js';
import { colors } from '../../theme.js';

/** A `Body` that syncs when it is pulled down. */
export default function SyncedBody(props) {
  const actions = useActions();
  const { busy, run } = useTask();
  const refresh = (
    <RefreshControl
      refreshing={busy}
      colors={[colors.primary]}
      tintColor={colors.primary}
      onRefresh={() => run(actions.sync)}
    />
  );
  return <Body refreshControl={refresh} {...props} />;
}
