import { findCleaners } from '../../advice/find.js';
import { CLEANERS } from '../../advice/library.js';
import HazardField from './HazardField.js';

const PICKER = {
  field: 'cleaners',
  noun: 'products',
  table: CLEANERS,
  find: findCleaners,
  placeholder: 'Product or ingredient',
  detailOf: (cleaner) => cleaner.ingredients.slice(0, 2).join(', '),
  unlisted: 'Unlisted does not mean safe. Try an ingredient from the label.',
};

export default function CleanersStep({ name, ...props }) {
  return (
    <HazardField
      label={`Which are used where ${name} walks or eats?`}
      hint="Count any kept within reach too. Detergent shut in a machine or a cupboard does not count."
      picker={PICKER}
      {...props}
    />
  );
}
