import VisitForm from '../forms/VisitForm.js';
import useOpenCat from '../hooks/useOpenCat.js';
import useRecord from '../hooks/useRecord.js';
import useRouteCat from '../hooks/useRouteCat.js';

export default function VisitEntryScreen({ route: { params } }) {
  const { cat, goBack } = useRouteCat('vet-record');
  const visit = useRecord('visit', params.visitId, cat.id);
  const openCat = useOpenCat();
  const followsUrgent = !visit && params.after === 'urgent';
  return (
    <VisitForm
      cat={cat}
      visit={visit}
      followsUrgent={followsUrgent}
      onSaved={followsUrgent ? () => openCat(cat.id, 'vet-record') : goBack}
      onLeave={goBack}
    />
  );
}
