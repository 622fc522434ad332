import { StyleSheet } from 'react-native';

import { describeSign } from '../advice/signs.js';
import Announced from '../components/Announced.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import FullPage from '../components/FullPage.js';
import Icon from '../components/Icon.js';
import IconButton from '../components/IconButton.js';
import Segments from '../components/Segments.js';
import SignList from '../components/SignList.js';
import Stack from '../components/Stack.js';
import Text from '../components/Text.js';
import SyncBanner from '../forms/components/SyncBanner.js';
import ToastSlot from '../forms/components/ToastSlot.js';
import useApp from '../hooks/useApp.js';
import useCallVet from '../hooks/useCallVet.js';
import useGoBack from '../hooks/useGoBack.js';
import useOpenCat from '../hooks/useOpenCat.js';
import useRecords from '../hooks/useRecords.js';
import useReport from '../hooks/useReport.js';
import useSelector from '../hooks/useSelector.js';
import useToday from '../hooks/useToday.js';
import { colors, radii, space } from '../theme.js';
import { oldestFirst } from '../utils/sorting.js';
import LightStatusBar from './components/LightStatusBar.js';

const HEADING = 'See a vet today';
const INSTRUCTION =
  'Contact a vet today. Phone now, and use an emergency clinic if yours is closed.';

export default function SeeAVetScreen({ navigation, route: { params } }) {
  const { store, toasts } = useApp();
  const today = useToday();
  const { catId = params?.cat, ticks } = useSelector((state) => state.urgent);
  const cats = oldestFirst(useRecords('cat'), 'createdAt');
  const cat = cats.find(({ id }) => id === catId);
  const goBack = useGoBack('UrgentCheck', params);
  const openCat = useOpenCat();
  // When every cat has the same vet, the call need not wait for the question of which cat.
  const hasOneVet = cats.every(({ vetPhone }) => vetPhone === cats[0].vetPhone);
  const callVet = useCallVet(hasOneVet ? cats[0] : cat);

  // After a restart the ticks are gone, but the cat's saved checks still say what they were.
  const saved = useReport(cat)?.open[0]?.signs ?? [];
  const signs =
    ticks.length > 0 ? ticks.map(({ sign, createdAt }) => describeSign(sign, createdAt)) : saved;
  const asksWhich = ticks.length > 0 && cats.length > 0 && !params?.cat;

  return (
    <FullPage style={styles.page}>
      <LightStatusBar />
      <IconButton
        icon="chevron-left"
        size={30}
        color={colors.onPrimary}
        label="Back to the signs"
        style={styles.back}
        onPress={goBack}
      />
      <Announced text={`${HEADING}. ${INSTRUCTION}`} style={styles.alarm}>
        <Icon name="alarm-light" size={76} color={colors.onPrimary} />
        <Text variant="display" tone="onPrimary" level={1} centered>
          {HEADING}
        </Text>
        <Text variant="lead" tone="onPrimary" centered>
          {INSTRUCTION}
        </Text>
      </Announced>
      {callVet && <Button title="Call your vet" icon="phone" kind="inverse" onPress={callVet} />}
      <ToastSlot />

      {asksWhich && (
        <Card style={styles.card}>
          <Text variant="heading" level={2}>
            Which cat is it?
          </Text>
          <Segments
            label="Which cat is it?"
            options={cats.map(({ id, name }) => ({ value: id, title: name }))}
            value={catId}
            onChange={(id) => store.urgentTicks.chooseCat(id).catch(toasts.showFailure)}
          />
        </Card>
      )}
      {signs.length > 0 && (
        <Card style={styles.card}>
          <Text variant="label" tone="urgent" level={2}>
            {cat ? `You ticked, for ${cat.name}` : 'You ticked'}
          </Text>
          <SignList signs={signs} today={today} />
        </Card>
      )}

      <Stack style={styles.actions}>
        <SyncBanner flush />
        {cat && (
          <Stack wrap>
            <Button
              title="Visit prep"
              kind="inverseOutline"
              grow
              onPress={() => navigation.navigate('VisitPrep', { catId })}
            />
            <Button
              title="Record vet visit"
              kind="inverseOutline"
              grow
              onPress={() => navigation.navigate('VisitEntry', { catId, after: 'urgent' })}
            />
          </Stack>
        )}
        <Stack wrap gap="none">
          <Button title="Change the signs" kind="inversePlain" small grow onPress={goBack} />
          {cat && (
            <Button
              title="Go to the report"
              kind="inversePlain"
              small
              grow
              onPress={() => openCat(catId)}
            />
          )}
        </Stack>
      </Stack>
    </FullPage>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.urgent },
  back: { position: 'absolute', top: space.sm, left: space.sm, zIndex: 1 },
  alarm: { alignItems: 'center', gap: space.sm, paddingTop: space.xl },
  card: { padding: space.lg, borderRadius: radii.panel },
  actions: { marginTop: 'auto' },
});
