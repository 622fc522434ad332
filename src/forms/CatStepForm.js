import Header from '../components/Header.js';
import useActions from '../hooks/useActions.js';
import useDraftForm from '../hooks/useDraftForm.js';
import useRecords from '../hooks/useRecords.js';
import useReport from '../hooks/useReport.js';
import useToday from '../hooks/useToday.js';
import useWeightQuestion from '../hooks/useWeightQuestion.js';
import useWeightUnit from '../hooks/useWeightUnit.js';
import { catEdits, savedCatValues, STEP_READERS } from './catValues.js';
import FormPage from './components/FormPage.js';
import WeightQuestion from './components/WeightQuestion.js';

/** Edits one step of a profile, and saves only that step's fields. */
export default function CatStepForm({ cat, step, onSaved, onLeave }) {
  const actions = useActions();
  const today = useToday();
  const [unit] = useWeightUnit();
  const { latestWeight } = useReport(cat);
  const others = useRecords('cat').filter(({ id }) => id !== cat.id);
  const question = useWeightQuestion(cat);

  const form = useDraftForm({
    draftKey: `cat/${cat.id}/${step.name}`,
    belongsTo: { type: 'cat', id: cat.id },
    initial: () => savedCatValues(cat, latestWeight, unit, today),
    read: (values, start) => STEP_READERS[step.name](values, start, today),
  });

  function handleSubmit(fields) {
    const isSameWeighing =
      fields.kg === latestWeight?.kg &&
      [today, latestWeight?.measuredOn].includes(fields.measuredOn);
    const addsWeight = Boolean(fields.kg) && !isSameWeighing;
    const edits = catEdits({ id: cat.id, fields, addsWeight, shared: form.values.shared, others });
    const save = () => form.save(() => actions.save(...edits), onSaved);
    return addsWeight ? question.askIfUnusual(fields, save) : save();
  }

  return (
    <FormPage
      form={form}
      header={<Header title={step.title} subtitle={`For ${cat.name}`} onBack={onLeave} />}
      onSubmit={handleSubmit}
    >
      <step.Fields form={form} name={cat.name} others={others} />
      <WeightQuestion question={question} unit={form.values.unit} />
    </FormPage>
  );
}
