import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import AddButton from '../../components/AddButton.js';
import EmptyState from '../../components/EmptyState.js';
import FeatureLink from '../../components/FeatureLink.js';
import useRecords from '../../hooks/useRecords.js';
import { newestFirst } from '../../utils/sorting.js';
import SyncedBody from './SyncedBody.js';
import VisitCard from './VisitCard.js';

export default function VetRecordTab({ cat }) {
  const navigation = useNavigation();
  const records = useRecords('visit', cat.id);
  const visits = useMemo(() => newestFirst(records, 'date'), [records]);
  const open = (screen, visitId) => navigation.navigate(screen, { catId: cat.id, visitId });
  const handleAdd = () => open('VisitEntry');

  return (
    <SyncedBody
      rows={visits}
      firstRows={5}
      renderRow={(visit) => <VisitCard visit={visit} onPress={() => open('Visit', visit.id)} />}
      floating={visits.length > 0 && <AddButton label="Add a visit" onPress={handleAdd} />}
    >
      <FeatureLink
        icon="clipboard-check-outline"
        title="Visit prep"
        text="One page to show or send to the vet"
        onPress={() => navigation.navigate('VisitPrep', { catId: cat.id })}
      />
      {visits.length === 0 && (
        <EmptyState
          icon="stethoscope"
          title="No visits yet"
          text="Keep what the vet found and advised, with photos of results and labels."
          action={{ title: 'Add a visit', icon: 'plus', onPress: handleAdd }}
        />
      )}
    </SyncedBody>
  );
}
