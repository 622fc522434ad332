import Button from '../../components/Button.js';
import Problem from '../../components/Problem.js';
import Stack from '../../components/Stack.js';
import useActions from '../../hooks/useActions.js';
import useSelector from '../../hooks/useSelector.js';
import useToast from '../../hooks/useToast.js';

/** Why the server refused a photo, if it did. */
export default function UploadRefusal({ photoKey, name, onRemove }) {
  const actions = useActions();
  const toast = useToast();
  const refusal = useSelector((state) => state.uploads[photoKey]?.refusal);
  if (!refusal) return null;
  return (
    <Stack wrap gap="none">
      <Problem text={`${name} is only on this phone. ${refusal}`} />
      <Button
        title="Try again"
        kind="plain"
        small
        onPress={() => actions.retryPhoto(photoKey).catch(toast.showFailure)}
      />
      <Button title="Remove it" kind="plain" small onPress={onRemove} />
    </Stack>
  );
}
