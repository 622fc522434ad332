import { findPlants, preparePlantSearch } from '../../advice/find.js';
import { PLANTS } from '../../advice/library.js';
import HazardField from './HazardField.js';

const PICKER = {
  field: 'plants',
  noun: 'plants',
  table: PLANTS,
  find: findPlants,
  placeholder: 'Any name on the label',
  detailOf: (plant) => plant.botanicalName !== plant.name && plant.botanicalName,
  unlisted: 'Unlisted does not mean safe. Try the Latin name, or ask your vet.',
  onSearchFocus: preparePlantSearch,
};

export default function PlantsStep({ name, ...props }) {
  return (
    <HazardField
      label={`Which plants does ${name} live with?`}
      hint="Count the home, the garden and flowers in a vase."
      picker={PICKER}
      {...props}
    />
  );
}
