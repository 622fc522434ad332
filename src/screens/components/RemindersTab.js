import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import AddButton from '../../components/AddButton.js';
import EmptyState from '../../components/EmptyState.js';
import useRecords from '../../hooks/useRecords.js';
import useSelector from '../../hooks/useSelector.js';
import { byNextDue } from '../../utils/recurrence.js';
import AlertHint from './AlertHint.js';
import ReminderCard from './ReminderCard.js';
import SyncedBody from './SyncedBody.js';

const keyOf = ({ reminder }) => reminder.id;
const renderRow = (row) => <ReminderCard {...row} />;

/** One cat's reminders or, with no `cat`, everyone's. */
export default function RemindersTab({ cat }) {
  const navigation = useNavigation();
  const now = useSelector((state) => state.now);
  const hasCats = useRecords('cat').length > 0;
  const reminders = useRecords('reminder', cat?.id);
  const rows = useMemo(() => byNextDue(reminders, now), [reminders, now]);
  const handleAdd = () =>
    navigation.navigate(hasCats ? 'Reminder' : 'NewCat', cat && { catId: cat.id });

  return (
    <SyncedBody
      rows={rows}
      keyExtractor={keyOf}
      renderRow={renderRow}
      floating={rows.length > 0 && <AddButton label="Add a reminder" onPress={handleAdd} />}
    >
      {rows.length > 0 ? (
        <AlertHint />
      ) : (
        <EmptyState
          icon="bell-outline"
          title="No reminders yet"
          text="Worming, a weigh-in, the next check-up: set it once and your phone remembers."
          action={{
            title: hasCats ? 'Add a reminder' : 'Add a cat first',
            icon: 'plus',
            onPress: handleAdd,
          }}
        />
      )}
    </SyncedBody>
  );
}
