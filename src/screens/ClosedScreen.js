import { returnsOn } from '../advice/covers.js';
import { ADVICE } from '../advice/library.js';
import Body from '../components/Body.js';
import Button from '../components/Button.js';
import Card from '../components/Card.js';
import EmptyState from '../components/EmptyState.js';
import Header from '../components/Header.js';
import IconTile from '../components/IconTile.js';
import NotedLine from '../components/NotedLine.js';
import Stack from '../components/Stack.js';
import Page from '../forms/components/Page.js';
import useRecords from '../hooks/useRecords.js';
import useReopen from '../hooks/useReopen.js';
import useReport from '../hooks/useReport.js';
import useRouteCat from '../hooks/useRouteCat.js';
import { formatDay } from '../utils/dateFormats.js';
import { dayOf } from '../utils/days.js';
import { CLOSED_WORDS } from '../utils/profileWords.js';
import { newestFirst } from '../utils/sorting.js';

const NEWER_ITEM = { title: 'Advice from a newer version', icon: 'update' };

export default function ClosedScreen({ navigation }) {
  const { cat, goBack } = useRouteCat();
  const { matches } = useReport(cat);
  const closed = newestFirst(useRecords('recommendation', cat.id), 'closedAt');
  const reopen = useReopen(cat);

  function renderRow(closing) {
    const { adviceCode, state, closedAt, urgent } = closing;
    const { title, icon } = ADVICE.get(adviceCode) ?? NEWER_ITEM;
    const match = matches.find((one) => one.adviceCode === adviceCode);
    const isHiding = match?.closedBy.includes(closing);
    const standing = isHiding
      ? !urgent && `Hidden until ${formatDay(returnsOn(closing))}`
      : (match && 'It has come back') || 'It no longer applies';
    const button = (name) => ({ title: name, label: `${name}: ${title}`, small: true });

    return (
      <Card>
        <Stack row gap="md">
          <IconTile icon={icon} />
          <Stack fill>
            <NotedLine
              title={title}
              notes={[`${CLOSED_WORDS[state]}, ${formatDay(dayOf(closedAt))}`, standing]}
            />
          </Stack>
        </Stack>
        {isHiding && (
          <Stack wrap spread>
            <Button
              {...button('Reopen')}
              icon="restore"
              kind="outline"
              onPress={() => reopen(closing)}
            />
            <Button
              {...button('Details')}
              kind="plain"
              onPress={() => navigation.navigate('Advice', { catId: cat.id, adviceCode })}
            />
          </Stack>
        )}
      </Card>
    );
  }

  return (
    <Page header={<Header title="Closed items" subtitle={`For ${cat.name}`} onBack={goBack} />}>
      <Body rows={closed} renderRow={renderRow}>
        {closed.length === 0 && (
          <EmptyState
            icon="archive-outline"
            title="Nothing is closed"
            text="What you mark Done or Not relevant is kept here."
            action={{ title: 'Back to the report', onPress: goBack }}
          />
        )}
      </Body>
    </Page>
  );
}
