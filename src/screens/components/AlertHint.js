import Notice from '../../components/Notice.js';
import useActions from '../../hooks/useActions.js';
import useApp from '../../hooks/useApp.js';
import useSelector from '../../hooks/useSelector.js';
import useToast from '../../hooks/useToast.js';

/** How to turn notifications on, while they are not. */
export default function AlertHint() {
  const { device } = useApp().services;
  const actions = useActions();
  const toast = useToast();
  const permission = useSelector((state) => state.alertPermission);
  if (permission === 'granted') return null;

  const isDenied = permission === 'denied';
  const enable = isDenied ? device.openSettings : actions.allowAlerts;
  return (
    <Notice
      icon="bell-off-outline"
      caution
      text={
        isDenied
          ? 'Notifications are off, so reminders are listed but cannot alert you. Turn them on in the phone’s settings.'
          : 'Allow notifications, so that reminders can alert you on this phone.'
      }
      action={{
        title: isDenied ? 'Open settings' : 'Allow',
        onPress: () => enable().catch(toast.showFailure),
      }}
    />
  );
}
