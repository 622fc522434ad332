import EmptyState from '../../components/EmptyState.js';
import useActions from '../../hooks/useActions.js';
import useSelector from '../../hooks/useSelector.js';

export default function NoCats({ onAdd }) {
  const actions = useActions();
  const hasPulled = useSelector((state) => state.hasPulled);
  const isStuck = useSelector((state) => state.offline || Boolean(state.syncFailure));

  if (hasPulled) {
    return (
      <EmptyState
        icon="plus"
        title="Add your first cat"
        text="Seven short steps, then the three things that matter most for your cat."
        action={{ title: 'Add a cat', icon: 'plus', onPress: onAdd }}
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-off-outline"
      busy={!isStuck}
      title="Fetching your cats"
      text={
        isStuck
          ? 'They will appear as soon as the connection is back.'
          : 'This takes a moment on a new phone.'
      }
      action={isStuck && { title: 'Retry', onPress: actions.sync }}
    />
  );
}
