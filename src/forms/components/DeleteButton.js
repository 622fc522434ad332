import useActions from '../../hooks/useActions.js';
import ConfirmedButton from './ConfirmedButton.js';

/** Deletes a record after asking. Its screen then leaves by itself, as for any deleted record. */
export default function DeleteButton({ type, id, title = 'Delete', ...props }) {
  const actions = useActions();
  return (
    <ConfirmedButton
      title={title}
      icon="trash-can-outline"
      yes="Yes, delete"
      onConfirm={() => actions.remove(type, id)}
      {...props}
    />
  );
}
