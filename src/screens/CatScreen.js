import Header from '../components/Header.js';
import IconButton from '../components/IconButton.js';
import Pill from '../components/Pill.js';
import Stack from '../components/Stack.js';
import TabStrip from '../components/TabStrip.js';
import Text from '../components/Text.js';
import UrgentBar from '../components/UrgentBar.js';
import Page from '../forms/components/Page.js';
import useGoBack from '../hooks/useGoBack.js';
import useRecord from '../hooks/useRecord.js';
import useReport from '../hooks/useReport.js';
import useWeightUnit from '../hooks/useWeightUnit.js';
import { describeAge } from '../utils/age.js';
import { STAGE_WORDS } from '../utils/profileWords.js';
import { formatWeight } from '../utils/weightUnits.js';
import Avatar from './components/Avatar.js';
import RemindersTab from './components/RemindersTab.js';
import ReportTab from './components/ReportTab.js';
import VetRecordTab from './components/VetRecordTab.js';
import WeightTab from './components/WeightTab.js';

const TABS = [
  { name: 'report', title: 'Report', icon: 'clipboard-text-outline', Tab: ReportTab },
  { name: 'weight', title: 'Weight', icon: 'chart-line', Tab: WeightTab },
  { name: 'vet-record', title: 'Vet record', icon: 'stethoscope', Tab: VetRecordTab },
  { name: 'reminders', title: 'Reminders', icon: 'bell-outline', Tab: RemindersTab },
];

/** A cat's header and tab strip, over the tab that the link names. */
export default function CatScreen({ navigation, route: { params } }) {
  const cat = useRecord('cat', params.catId);
  const { lifeStage, evaluatedOn, latestWeight } = useReport(cat);
  const [unit] = useWeightUnit();
  const goBack = useGoBack('Cats');
  const { name, Tab } = TABS.find((tab) => tab.name === params.tab) ?? TABS[0];

  return (
    <Page
      header={
        <>
          <Header
            title={cat.name}
            picture={<Avatar cat={cat} size={50} />}
            actions={
              <IconButton
                icon="pencil-outline"
                label={`Edit ${cat.name}`}
                onPress={() => navigation.navigate('EditCat', { catId: cat.id })}
              />
            }
            onBack={goBack}
          >
            <Stack wrap gap="xs">
              <Pill label={STAGE_WORDS[lifeStage]} />
              <Text variant="caption" tone="secondary">
                {describeAge(cat, evaluatedOn)}
                {latestWeight && ` · ${formatWeight(latestWeight.kg, unit)}`}
              </Text>
            </Stack>
          </Header>
          <TabStrip tabs={TABS} active={name} onSelect={(tab) => navigation.setParams({ tab })} />
        </>
      }
      footer={<UrgentBar onPress={() => navigation.navigate('UrgentCheck', { cat: cat.id })} />}
    >
      <Tab cat={cat} />
    </Page>
  );
}
