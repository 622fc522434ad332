import { Platform } from 'react-native';

import Body from '../components/Body.js';
import Header from '../components/Header.js';
import OptionRow from '../components/OptionRow.js';
import Section from '../components/Section.js';
import Text from '../components/Text.js';
import UnitSwitch from '../components/UnitSwitch.js';
import ConfirmedButton from '../forms/components/ConfirmedButton.js';
import Page from '../forms/components/Page.js';
import useActions from '../hooks/useActions.js';
import useApp from '../hooks/useApp.js';
import useGoBack from '../hooks/useGoBack.js';
import useSelector from '../hooks/useSelector.js';
import useWeightUnit from '../hooks/useWeightUnit.js';
import AboutSections from './components/AboutSections.js';
import AccountSection from './components/AccountSection.js';
import AlertHint from './components/AlertHint.js';
import SyncSection from './components/SyncSection.js';

export default function SettingsScreen() {
  const { store, services, toasts } = useApp();
  const actions = useActions();
  const goBack = useGoBack('Cats');
  const [unit, setUnit] = useWeightUnit();
  const hasAlerts = useSelector((state) => state.alertPermission === 'granted');
  const sendsReports = useSelector((state) => state.preferences.crashReports);

  return (
    <Page header={<Header title="Settings" onBack={goBack} />}>
      <Body>
        <AccountSection />
        <SyncSection />
        <Section icon="scale-bathroom" title="Weight unit">
          <UnitSwitch value={unit} onChange={setUnit} />
        </Section>
        <Section icon="bell-outline" title="Notifications">
          {hasAlerts ? <Text>Allowed. Reminders alert you on this phone.</Text> : <AlertHint />}
          {Platform.OS === 'android' && (
            <Text variant="small" tone="secondary">
              For alerts on the minute, also allow “Alarms &amp; reminders” for Forewhisker in the
              phone’s settings.
            </Text>
          )}
        </Section>
        <Section icon="bug-outline" title="Crash reports">
          {services.crashReports.available ? (
            <OptionRow
              title="Send crash reports"
              details={[
                'They go to Google’s Firebase Crashlytics, with the kind of error, where in the code it happened and the phone’s model. They never hold your address or anything about your cats.',
              ]}
              checked={sendsReports}
              onPress={() =>
                actions.setPreference('crashReports', !sendsReports).catch(toasts.showFailure)
              }
            />
          ) : (
            <Text>This build of Forewhisker sends no crash reports.</Text>
          )}
        </Section>
        <AboutSections />
        <ConfirmedButton
          title="Delete account"
          icon="trash-can-outline"
          question="Delete your account?"
          text="Your address and every cat, weight, visit, reminder and photo go from the server and this phone now, and from your other phones when they next connect. This needs a connection and cannot be undone."
          yes="Yes, delete everything"
          onConfirm={store.deleteAccount}
        />
      </Body>
    </Page>
  );
}
