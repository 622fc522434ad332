import Confirmation from '../../components/Confirmation.js';
import { formatDay } from '../../utils/dateFormats.js';
import { formatWeight } from '../../utils/weightUnits.js';

export default function WeightQuestion({ question: { asking, confirm, cancel }, unit }) {
  if (!asking) return null;
  const { entry, neighbour } = asking;
  return (
    <Confirmation
      title={`Is ${formatWeight(entry.kg, unit)} right?`}
      text={`It is far from the ${formatWeight(neighbour.kg, unit)} of ${formatDay(neighbour.measuredOn)}. A slipped decimal point or the wrong unit can do that.`}
      yes="Yes, save it"
      no="Let me check"
      onYes={confirm}
      onNo={cancel}
    />
  );
}
