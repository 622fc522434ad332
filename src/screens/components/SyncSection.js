import Button from '../../components/Button.js';
import NotedLine from '../../components/NotedLine.js';
import Notice from '../../components/Notice.js';
import Section from '../../components/Section.js';
import useActions from '../../hooks/useActions.js';
import useSelector from '../../hooks/useSelector.js';
import useTask from '../../hooks/useTask.js';
import useToday from '../../hooks/useToday.js';
import { selectWaitingCount } from '../../store/selectors.js';
import { formatDay } from '../../utils/dateFormats.js';
import { formatMoment } from '../../utils/moments.js';
import { counted } from '../../utils/words.js';

const REFUSALS_SHOWN = 10;

const NAMES = {
  cat: ({ name }) => `${name}’s profile`,
  weight: ({ measuredOn }) => `The weight of ${formatDay(measuredOn)}`,
  visit: ({ date }) => `The visit of ${formatDay(date)}`,
  reminder: ({ title }) => `The reminder “${title}”`,
  recommendation: () => 'A closed recommendation',
  urgentCheck: () => 'An urgent check',
};

function describeRefusal({ type, record, unsent, refusal }) {
  const name = unsent === 'delete' ? 'A deletion' : NAMES[type](record);
  return `${name} is saved only on this phone. ${refusal}`;
}

export default function SyncSection() {
  const actions = useActions();
  const today = useToday();
  const task = useTask();
  const waiting = useSelector(selectWaitingCount);
  const syncedAt = useSelector((state) => state.syncedAt);
  const refused = useSelector((state) => state.outbox).filter(({ refusal }) => refusal);

  return (
    <Section icon="cloud-sync-outline" title="Sync">
      <NotedLine
        title={
          waiting > 0
            ? `${counted(waiting, 'change')} waiting to sync`
            : 'All your changes are synced'
        }
        notes={[syncedAt && `Last checked: ${formatMoment(syncedAt, today)}`]}
      />
      {refused.slice(0, REFUSALS_SHOWN).map((entry) => (
        <Notice
          key={entry.record.id}
          icon="cloud-alert-outline"
          caution
          text={describeRefusal(entry)}
        />
      ))}
      <Button
        title="Sync now"
        icon="sync"
        kind="outline"
        busy={task.busy}
        onPress={() => task.run(actions.sync)}
      />
    </Section>
  );
}
