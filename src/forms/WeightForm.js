import Header from '../components/Header.js';
import useRecordForm from '../hooks/useRecordForm.js';
import useToday from '../hooks/useToday.js';
import useWeightQuestion from '../hooks/useWeightQuestion.js';
import useWeightUnit from '../hooks/useWeightUnit.js';
import DeleteButton from './components/DeleteButton.js';
import FormPage from './components/FormPage.js';
import WeightFields from './components/WeightFields.js';
import WeightQuestion from './components/WeightQuestion.js';
import { readWeight, weightValues } from './weightValues.js';

export default function WeightForm({ cat, entry, onLeave }) {
  const today = useToday();
  const [unit] = useWeightUnit();
  const question = useWeightQuestion(cat, entry?.id);
  const form = useRecordForm({
    type: 'weight',
    record: entry,
    catId: cat.id,
    initial: () => weightValues(entry ?? { measuredOn: today }, unit),
    read: (values) => readWeight(values, cat.birthDate, today),
    onSaved: onLeave,
  });

  return (
    <FormPage
      form={form}
      header={
        <Header
          title={entry ? 'Edit weight' : 'Add a weight'}
          subtitle={`For ${cat.name}`}
          onBack={onLeave}
        />
      }
      secondary={
        entry && (
          <DeleteButton
            type="weight"
            id={entry.id}
            question="Delete this weight?"
            text="It goes from the chart on all your phones."
          />
        )
      }
      onSubmit={(fields) => question.askIfUnusual(fields, () => form.saveRecord(fields))}
    >
      <WeightFields form={form} />
      <WeightQuestion question={question} unit={form.values.unit} />
    </FormPage>
  );
}
