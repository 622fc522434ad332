import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import AdviceCard from '../../components/AdviceCard.js';
import Arriving from '../../components/Arriving.js';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Stack from '../../components/Stack.js';
import Text from '../../components/Text.js';
import UrgentCard from '../../components/UrgentCard.js';
import useCallVet from '../../hooks/useCallVet.js';
import useCloseAdvice from '../../hooks/useCloseAdvice.js';
import useRecords from '../../hooks/useRecords.js';
import useReport from '../../hooks/useReport.js';
import { space } from '../../theme.js';
import { formatDayOfYear } from '../../utils/dateFormats.js';
import CloseUrgentQuestion from './CloseUrgentQuestion.js';
import SyncedBody from './SyncedBody.js';

export default function ReportTab({ cat }) {
  const navigation = useNavigation();
  const { open, queued, evaluatedOn } = useReport(cat);
  const closed = useRecords('recommendation', cat.id);
  const closing = useCloseAdvice(cat);
  const callVet = useCallVet(cat);
  const [firstShown] = useState(() => open.map(({ adviceCode }) => adviceCode));

  return (
    <SyncedBody>
      <Stack wrap spread style={styles.status}>
        <Text variant="small" tone="secondary">
          Evaluated today, {formatDayOfYear(evaluatedOn)}
        </Text>
        {queued.length > 0 && (
          <Text variant="small" tone="secondary">
            {queued.length} more waiting
          </Text>
        )}
      </Stack>

      {open.map((recommendation) => {
        const { adviceCode, urgent } = recommendation;
        const Item = urgent ? UrgentCard : AdviceCard;
        return (
          <Arriving key={adviceCode} isNew={!firstShown.includes(adviceCode)}>
            <Item
              recommendation={recommendation}
              disabled={closing.isSettling}
              onCall={callVet}
              onClose={(state) => closing.close(recommendation, state)}
              onOpen={() => navigation.navigate('Advice', { catId: cat.id, adviceCode })}
            />
          </Arriving>
        );
      })}

      {open.length === 0 && (
        <EmptyState
          icon="check"
          title="Nothing open right now"
          text={`You have been through everything for ${cat.name}. New advice appears as age, weight or the profile change.`}
        />
      )}
      {closed.length > 0 && (
        <Button
          title={`Closed items (${closed.length})`}
          icon="archive-outline"
          kind="plain"
          small
          onPress={() => navigation.navigate('Closed', { catId: cat.id })}
        />
      )}
      <CloseUrgentQuestion cat={cat} closing={closing} />
    </SyncedBody>
  );
}

const styles = StyleSheet.create({
  status: { marginVertical: -space.xs, paddingHorizontal: space.xs },
});
