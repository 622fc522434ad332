import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import Button from '../components/Button.js';
import Card from '../components/Card.js';
import CatMark from '../components/CatMark.js';
import FullPage from '../components/FullPage.js';
import Notice from '../components/Notice.js';
import Stack from '../components/Stack.js';
import Text from '../components/Text.js';
import SyncBanner from '../forms/components/SyncBanner.js';
import SignInForm from '../forms/SignInForm.js';
import useSelector from '../hooks/useSelector.js';
import { colors, gradients, radii, space } from '../theme.js';
import { NOT_A_VET } from '../utils/profileWords.js';
import LightStatusBar from './components/LightStatusBar.js';

const FAREWELLS = {
  expired: 'Please sign in again. Everything on this phone is still here.',
  deleted: 'The account has been deleted, with everything in it.',
};

export default function WelcomeScreen({ navigation }) {
  const farewell = useSelector((state) => FAREWELLS[state.lastEvent]);
  return (
    <LinearGradient colors={gradients.deep} style={styles.ground}>
      <LightStatusBar />
      <FullPage>
        <SyncBanner flush />
        <Stack gap="lg" style={styles.middle}>
          <Stack style={styles.brand}>
            <CatMark size={104} ground={colors.surface} />
            <Text variant="display" tone="onPrimary" level={1} centered maxFontSizeMultiplier={1.2}>
              Forewhisker
            </Text>
            <Text variant="lead" tone="onPrimary" centered>
              Tell us how your cat lives. See the three things that matter most, and why.
            </Text>
          </Stack>
          <Card style={styles.card}>
            {farewell && <Notice icon="information-outline" text={farewell} />}
            <SignInForm />
          </Card>
          <Button
            title="Worried? Check urgent signs"
            icon="alarm-light-outline"
            kind="inverseOutline"
            onPress={() => navigation.navigate('UrgentCheck')}
          />
          <Text variant="small" tone="onPrimary" centered>
            {NOT_A_VET}
          </Text>
        </Stack>
      </FullPage>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1 },
  middle: { marginVertical: 'auto' },
  brand: { alignItems: 'center', marginBottom: space.sm },
  card: { gap: space.md, padding: space.lg, borderRadius: radii.panel },
});
