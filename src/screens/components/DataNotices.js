import { useNavigation } from '@react-navigation/native';

import Notice from '../../components/Notice.js';
import useSelector from '../../hooks/useSelector.js';
import { counted } from '../../utils/words.js';

/** Says so when the server has refused changes, or stored records could not be read. */
export default function DataNotices() {
  const navigation = useNavigation();
  const refused = useSelector((state) => state.outbox.filter((entry) => entry.refusal).length);
  const unreadable = useSelector((state) => state.unreadableCount);
  return (
    <>
      {refused > 0 && (
        <Notice
          icon="cloud-alert-outline"
          text={`${counted(refused, 'change is', 'changes are')} saved only on this phone.`}
          action={{ title: 'See why', onPress: () => navigation.navigate('Settings') }}
        />
      )}
      {unreadable > 0 && (
        <Notice
          icon="file-alert-outline"
          text={`${counted(unreadable, 'record')} on this phone could not be read. Nothing has been erased, and anything already synced will come back.`}
        />
      )}
    </>
  );
}
