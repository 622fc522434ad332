import { ADVICE } from '../advice/library.js';
import ReminderForm from '../forms/ReminderForm.js';
import useGoBack from '../hooks/useGoBack.js';
import useRecord from '../hooks/useRecord.js';
import useToast from '../hooks/useToast.js';

export default function ReminderScreen({ route: { params = {} } }) {
  const reminder = useRecord('reminder', params.reminderId);
  const goBack = useGoBack('Reminders');
  const toast = useToast();
  const item = ADVICE.get(params.adviceCode);

  function handleSaved() {
    // A recommendation does not list reminders, so nothing else there would show that it worked.
    if (item) toast.show('Reminder added.');
    goBack();
  }

  return (
    <ReminderForm
      reminder={reminder}
      catId={params.catId}
      item={item}
      onSaved={handleSaved}
      onLeave={goBack}
    />
  );
}
