import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import Button from '../components/Button.js';
import Header from '../components/Header.js';
import IconButton from '../components/IconButton.js';
import StepProgress from '../components/StepProgress.js';
import useActions from '../hooks/useActions.js';
import useDraftForm from '../hooks/useDraftForm.js';
import useRecords from '../hooks/useRecords.js';
import useToday from '../hooks/useToday.js';
import useWeightUnit from '../hooks/useWeightUnit.js';
import { oldestFirst } from '../utils/sorting.js';
import { PROFILE_STEPS, STEP_COUNT } from './catSteps.js';
import { catEdits, newCatValues, STEP_READERS } from './catValues.js';
import FormPage from './components/FormPage.js';

export default function NewCatForm({ onSaved, onLeave }) {
  const navigation = useNavigation();
  const actions = useActions();
  const today = useToday();
  const [unit] = useWeightUnit();
  const others = useRecords('cat');

  const form = useDraftForm({
    draftKey: 'cat/new',
    initial: () => newCatValues(oldestFirst(others, 'createdAt')[0], unit, today),
    read: (values, start) => STEP_READERS[PROFILE_STEPS[values.step].name](values, start, today),
  });
  const { step, shared } = form.values;
  const { title, Fields } = PROFILE_STEPS[step];
  const isLast = step === PROFILE_STEPS.length - 1;
  const number = Math.min(step + 1, STEP_COUNT);

  function goTo(index) {
    form.dismissResumed();
    form.change({ step: index });
  }

  // Android's back button steps back through the form before it leaves it.
  useEffect(() =>
    navigation.addListener('beforeRemove', (event) => {
      if (step === 0 || event.data.action.type !== 'GO_BACK') return;
      event.preventDefault();
      goTo(step - 1);
    }),
  );

  function handleFinish() {
    const results = PROFILE_STEPS.map(({ name }) => STEP_READERS[name](form.values, {}, today));
    const unfinished = results.findIndex(({ errors }) => Object.keys(errors).length > 0);
    if (unfinished >= 0) return goTo(unfinished);

    const id = actions.newId();
    const fields = Object.assign(
      { vetPhone: others.find((cat) => cat.vetPhone)?.vetPhone },
      ...results.map((result) => result.fields),
    );
    const edits = catEdits({
      id,
      isNew: true,
      fields,
      addsWeight: true,
      shared,
      others,
    });
    return form.save(
      () => actions.save(...edits),
      () => onSaved(id),
    );
  }

  return (
    <FormPage
      form={form}
      pageIndex={step}
      header={
        <Header
          title={title}
          subtitle={`Step ${number} of ${STEP_COUNT}${number === STEP_COUNT ? ': around the home' : ''}`}
          onBack={step === 0 ? onLeave : () => goTo(step - 1)}
          actions={
            step > 0 && (
              <IconButton icon="close" label="Close and keep the draft" onPress={onLeave} />
            )
          }
        >
          <StepProgress done={number} total={STEP_COUNT} />
        </Header>
      }
      secondary={step > 0 && <Button title="Back" kind="outline" onPress={() => goTo(step - 1)} />}
      submitTitle={isLast ? 'See the report' : 'Next'}
      onSubmit={isLast ? handleFinish : () => goTo(step + 1)}
    >
      <Fields form={form} name={form.values.name.trim()} others={others} />
    </FormPage>
  );
}
