import { useState } from 'react';

import Header from '../components/Header.js';
import Notice from '../components/Notice.js';
import useApp from '../hooks/useApp.js';
import useRecordForm from '../hooks/useRecordForm.js';
import useReport from '../hooks/useReport.js';
import useToday from '../hooks/useToday.js';
import { closingOf } from '../store/closings.js';
import ClinicField from './components/ClinicField.js';
import DateField from './components/DateField.js';
import FormPage from './components/FormPage.js';
import PhotosField from './components/PhotosField.js';
import TextField from './components/TextField.js';
import { newVisitValues, readVisit } from './visitValues.js';

/** With `followsUrgent`, the visit starts from the cat's urgent item, and saving it closes that. */
export default function VisitForm({ cat, visit, followsUrgent, onSaved, onLeave }) {
  const { device } = useApp().services;
  const today = useToday();
  const { open } = useReport(cat);
  // Fixed when the form opens, so that it cannot close a sign that is ticked later.
  const [urgent] = useState(() => (followsUrgent ? open.find((one) => one.urgent) : undefined));

  const form = useRecordForm({
    type: 'visit',
    record: visit,
    catId: cat.id,
    slot: urgent && 'urgent',
    initial: () => visit ?? newVisitValues(today, urgent?.signs),
    read: (values, start) => readVisit(values, start, today),
    onSaved,
  });

  function handleSubmit(fields) {
    const closings = urgent ? [closingOf(cat.id, urgent, 'done', device.now())] : [];
    return form.saveRecord(fields, ...closings);
  }

  return (
    <FormPage
      form={form}
      header={
        <Header
          title={visit ? 'Edit visit' : 'Add a visit'}
          subtitle={`For ${cat.name}`}
          onBack={onLeave}
        />
      }
      onSubmit={handleSubmit}
    >
      {urgent && (
        <Notice icon="information-outline" text="Saving this visit closes the urgent item." />
      )}
      <DateField label="Date" latest={today} {...form.field('date')} />
      <TextField label="Reason" placeholder="Yearly check" {...form.field('reason')} />
      <ClinicField {...form.field('clinicName')} />
      <TextField
        label="Notes"
        optional
        multiline
        placeholder="What the vet found and advised"
        {...form.field('notes')}
      />
      <PhotosField {...form.field('photoKeys')} />
    </FormPage>
  );
}
