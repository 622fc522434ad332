import Section from '../../components/Section.js';
import Text from '../../components/Text.js';
import ConfirmedButton from '../../forms/components/ConfirmedButton.js';
import useApp from '../../hooks/useApp.js';
import useSelector from '../../hooks/useSelector.js';
import { selectWaitingCount } from '../../store/selectors.js';
import { counted } from '../../utils/words.js';

const WHAT_GOES =
  'Your cats stay in your account. This phone’s copy, its unsaved drafts and its alerts are removed.';

export default function AccountSection() {
  const { store } = useApp();
  const email = useSelector((state) => state.account?.email);
  const waiting = useSelector(selectWaitingCount);
  const unsent = `${counted(waiting, 'change has', 'changes have')} not synced yet, and will wait on this phone until you sign in here again. `;

  return (
    <Section icon="account-outline" title="Account">
      <Text>{email}</Text>
      <ConfirmedButton
        title="Sign out"
        icon="logout"
        question="Sign out?"
        text={(waiting > 0 ? unsent : '') + WHAT_GOES}
        yes="Yes, sign out"
        onConfirm={store.signOut}
      />
    </Section>
  );
}
