import useActions from './useActions.js';
import useDraftForm from './useDraftForm.js';

/** A draft form for one of a cat's records: a saved `record`, or a new one in a `slot` of drafts. */
export default function useRecordForm({ type, record, catId, slot, initial, read, onSaved }) {
  const actions = useActions();
  const form = useDraftForm({
    draftKey: [type, record?.id ?? catId, slot].filter(Boolean).join('/'),
    belongsTo: record ? { type, id: record.id } : catId && { type: 'cat', id: catId },
    initial,
    read,
  });

  function saveRecord(fields, ...moreEdits) {
    const edit = { type, id: record?.id, fields: { catId, ...fields } };
    return form.save(() => actions.save(edit, ...moreEdits), onSaved);
  }

  return { ...form, saveRecord };
}
