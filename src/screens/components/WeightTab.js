import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { idealRange } from '../../advice/idealRange.js';
import { compareEntries } from '../../advice/weightTrend.js';
import AddButton from '../../components/AddButton.js';
import AdviceHeading from '../../components/AdviceHeading.js';
import Card from '../../components/Card.js';
import EmptyState from '../../components/EmptyState.js';
import Text from '../../components/Text.js';
import WeightRow from '../../components/WeightRow.js';
import useRecords from '../../hooks/useRecords.js';
import useReport from '../../hooks/useReport.js';
import useWeightUnit from '../../hooks/useWeightUnit.js';
import { severities } from '../../theme.js';
import SyncedBody from './SyncedBody.js';
import WeightCard from './WeightCard.js';

export default function WeightTab({ cat }) {
  const navigation = useNavigation();
  const [unit] = useWeightUnit();
  const { lifeStage, matches } = useReport(cat);
  const weights = useRecords('weight', cat.id);
  const entries = useMemo(() => [...weights].sort(compareEntries).reverse(), [weights]);
  const edit = (weightId) => navigation.navigate('WeightEntry', { catId: cat.id, weightId });

  if (entries.length === 0) {
    return (
      <SyncedBody>
        <EmptyState
          icon="scale-bathroom"
          title="No weights yet"
          text="One weigh-in a month is enough to show a trend early."
          action={{ title: 'Add a weight', icon: 'plus', onPress: edit }}
        />
      </SyncedBody>
    );
  }

  return (
    <SyncedBody
      joined
      rows={entries}
      firstRows={5}
      renderRow={(entry, index) => (
        <WeightRow
          entry={entry}
          previous={entries[index + 1]}
          isFirst={index === 0}
          unit={unit}
          onPress={() => edit(entry.id)}
        />
      )}
      floating={<AddButton label="Add a weight" onPress={edit} />}
    >
      <WeightCard
        weights={entries}
        range={idealRange(cat, lifeStage)}
        isKitten={lifeStage === 'kitten'}
      />
      {matches
        .filter(({ item }) => item.topic === 'weight')
        .map((finding) => (
          <Card
            key={finding.adviceCode}
            stripe={severities[finding.severity].fill}
            onPress={() =>
              navigation.navigate('Advice', { catId: cat.id, adviceCode: finding.adviceCode })
            }
          >
            <AdviceHeading recommendation={finding} />
            <Text>{finding.reason}</Text>
          </Card>
        ))}
    </SyncedBody>
  );
}
