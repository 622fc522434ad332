import { useRef, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import useActions from './useActions.js';
import useTask from './useTask.js';

const toFieldErrors = (errors) =>
  Object.fromEntries(
    Object.entries(errors).map(([name, message]) => [name, { type: 'read', message }]),
  );

/**
 * The one form hook. `read(values)` turns what was typed into `{ fields, errors }`. Every change is
 * kept as a draft under `draftKey` until the form is saved or started again, or until the record
 * that it `belongsTo` is deleted.
 */
export default function useDraftForm({ draftKey, belongsTo, initial, read }) {
  const actions = useActions();
  const task = useTask();
  const [start] = useState(initial);
  // A draft holds only the changed fields, so the rest follow edits made on other phones.
  const [resumed, setResumed] = useState(() => actions.readDraft(draftKey));
  const changed = useRef(resumed);
  const isSaved = useRef(false);

  const { control, formState, handleSubmit, setValue, clearErrors, reset } = useForm({
    defaultValues: { ...start, ...resumed },
    resolver(values) {
      const { fields, errors } = read(values, start);
      return { values: fields, errors: toFieldErrors(errors) };
    },
  });
  const values = useWatch({ control });
  const { errors, submitCount } = formState;

  function change(changes) {
    for (const [name, value] of Object.entries(changes)) setValue(name, value);
    clearErrors(Object.keys(changes));
    changed.current = { ...changed.current, ...changes };
    if (!isSaved.current) actions.keepDraft(draftKey, changed.current, belongsTo);
  }

  /** Runs `write()` once. Only when that has succeeded does the draft go and `onSaved` run. */
  function save(write, onSaved) {
    return task.run(async () => {
      if (isSaved.current) return;
      const result = await write();
      isSaved.current = true;
      actions.dropDraft(draftKey);
      onSaved(result);
    });
  }

  function restart() {
    changed.current = undefined;
    setResumed(undefined);
    reset(start);
    actions.dropDraft(draftKey);
  }

  return {
    values,
    change,
    save,
    restart,
    isResumed: Boolean(resumed),
    dismissResumed: () => setResumed(undefined),
    busy: task.busy,
    failure: task.failure,
    submitCount,
    /** Shows what is wrong or, if nothing is, calls `onValid(fields)`. */
    submit: (onValid) => handleSubmit(onValid)(),
    field: (name) => ({
      value: values[name],
      error: errors[name]?.message,
      onChange: (value) => change({ [name]: value }),
    }),
  };
}
