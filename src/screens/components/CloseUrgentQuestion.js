import Confirmation from '../../components/Confirmation.js';

export default function CloseUrgentQuestion({ cat, closing: { asking, confirm, cancel } }) {
  if (!asking) return null;
  return (
    <Confirmation
      title="Close the urgent item?"
      text={`Close it once a vet has seen ${cat.name} or advised you, or if it was ticked by mistake. A sign that eases by itself still needs a call.`}
      yes="Yes, close it"
      no="Keep it open"
      onYes={confirm}
      onNo={cancel}
    />
  );
}
