import DeadEnd from '../components/DeadEnd.js';
import useApp from '../hooks/useApp.js';

export default function OpenFailedScreen() {
  const { store } = useApp();
  return (
    <DeadEnd
      icon="folder-alert-outline"
      title="Your records did not open"
      text="The phone’s storage could not be read, and nothing has been changed."
      action={{ title: 'Try again', onPress: store.open }}
    />
  );
}
