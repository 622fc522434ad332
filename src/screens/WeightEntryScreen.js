import WeightForm from '../forms/WeightForm.js';
import useRecord from '../hooks/useRecord.js';
import useRouteCat from '../hooks/useRouteCat.js';

export default function WeightEntryScreen({ route: { params } }) {
  const { cat, goBack } = useRouteCat('weight');
  const entry = useRecord('weight', params.weightId, cat.id);
  return <WeightForm cat={cat} entry={entry} onLeave={goBack} />;
}
