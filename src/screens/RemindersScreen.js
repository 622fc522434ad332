import Header from '../components/Header.js';
import Page from '../forms/components/Page.js';
import useGoBack from '../hooks/useGoBack.js';
import RemindersTab from './components/RemindersTab.js';

export default function RemindersScreen() {
  const goBack = useGoBack('Cats');
  return (
    <Page header={<Header title="Reminders" subtitle="For all your cats" onBack={goBack} />}>
      <RemindersTab />
    </Page>
  );
}
