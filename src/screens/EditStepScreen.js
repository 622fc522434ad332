import CatStepForm from '../forms/CatStepForm.js';
import { EDIT_STEPS } from '../forms/catSteps.js';
import useGoBack from '../hooks/useGoBack.js';
import useOpenCat from '../hooks/useOpenCat.js';
import useRecord from '../hooks/useRecord.js';

export default function EditStepScreen({ route: { params } }) {
  const cat = useRecord('cat', params.catId);
  const goBack = useGoBack('EditCat', { catId: cat.id });
  const openCat = useOpenCat();
  const step = EDIT_STEPS.find(({ name }) => name === params.step) ?? EDIT_STEPS[0];
  return (
    <CatStepForm
      key={step.name}
      cat={cat}
      step={step}
      onSaved={() => openCat(cat.id)}
      onLeave={goBack}
    />
  );
}
