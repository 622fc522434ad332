import Header from '../components/Header.js';
import Notice from '../components/Notice.js';
import useActions from '../hooks/useActions.js';
import useApp from '../hooks/useApp.js';
import useRecordForm from '../hooks/useRecordForm.js';
import useRecords from '../hooks/useRecords.js';
import useToday from '../hooks/useToday.js';
import { formatMoment } from '../utils/moments.js';
import { occurrenceAfter, PERIODS } from '../utils/recurrence.js';
import { oldestFirst } from '../utils/sorting.js';
import ChoiceField from './components/ChoiceField.js';
import DateField from './components/DateField.js';
import DeleteButton from './components/DeleteButton.js';
import FormPage from './components/FormPage.js';
import TextField from './components/TextField.js';
import TimeField from './components/TimeField.js';
import { newReminderValues, readReminder, savedReminderValues } from './reminderValues.js';

const REPEAT_OPTIONS = [
  { value: 'none', title: 'Once' },
  { value: 'weekly', title: 'Weekly' },
  { value: 'monthly', title: 'Monthly' },
  { value: 'yearly', title: 'Yearly' },
];

/** A new reminder may be for a given `catId`, and may start from an advice `item`. */
export default function ReminderForm({ reminder, catId, item, onSaved, onLeave }) {
  const { store, services } = useApp();
  const { now } = services.device;
  const actions = useActions();
  const today = useToday();
  const cats = oldestFirst(useRecords('cat'), 'createdAt');
  const knownCatId = catId ?? (cats.length === 1 ? cats[0].id : undefined);

  const form = useRecordForm({
    type: 'reminder',
    record: reminder,
    catId: knownCatId,
    slot: item?.code,
    initial: () =>
      reminder
        ? savedReminderValues(reminder)
        : newReminderValues({ catId: knownCatId, item, now: now() }),
    read: (values, start) => readReminder(values, start, now()),
    onSaved: () => {
      actions.allowAlerts().catch(store.report);
      onSaved();
    },
  });

  const period = PERIODS[form.values.repeat];
  const { fields } = readReminder(form.values, {}, now());
  const next = fields.dueAt && fields.every && occurrenceAfter(fields, now());
  const cat = cats.find(({ id }) => id === form.values.catId);

  return (
    <FormPage
      form={form}
      header={
        <Header
          title={reminder ? 'Edit reminder' : 'Add a reminder'}
          subtitle={cat && `For ${cat.name}`}
          onBack={onLeave}
        />
      }
      secondary={
        reminder && (
          <DeleteButton
            type="reminder"
            id={reminder.id}
            question="Delete this reminder?"
            text="It stops alerting you on all your phones."
          />
        )
      }
      onSubmit={(valid) => form.saveRecord(valid)}
    >
      <TextField label="Title" placeholder="Worming tablet" {...form.field('title')} />
      {cats.length > 1 && (
        <ChoiceField
          label="Cat"
          options={cats.map(({ id, name }) => ({ value: id, title: name }))}
          {...form.field('catId')}
        />
      )}
      <DateField label={period ? 'First date' : 'Date'} {...form.field('date')} />
      <TimeField label="Time" {...form.field('time')} />
      <ChoiceField label="Repeat" options={REPEAT_OPTIONS} {...form.field('repeat')} />
      {period && (
        <TextField
          label={`Every how many ${period.unit}s?`}
          inputMode="numeric"
          selectTextOnFocus
          {...form.field('every')}
        />
      )}
      {next && <Notice icon="bell-outline" text={`Next due: ${formatMoment(next, today)}`} />}
    </FormPage>
  );
}
