import { findCleaners, findPlants, preparePlantSearch } from '../../advice/find.js';
import { CLEANERS, PLANTS } from '../../advice/library.js';
import OptionRow from '../../components/OptionRow.js';
import { listed } from '../../utils/words.js';
import HazardField from './HazardField.js';

const PLANT_PICKER = {
  noun: 'plants',
  table: PLANTS,
  find: findPlants,
  length: 12,
  placeholder: 'Any name on the label',
  detailOf: (plant) => plant.botanicalName !== plant.name && plant.botanicalName,
  unlisted: 'Unlisted does not mean safe. Try the Latin name, or ask your vet.',
  onSearchFocus: preparePlantSearch,
};

const CLEANER_PICKER = {
  noun: 'products',
  table: CLEANERS,
  find: findCleaners,
  length: 18,
  placeholder: 'Product or ingredient',
  detailOf: (cleaner) => cleaner.ingredients.slice(0, 2).join(', '),
  unlisted: 'Unlisted does not mean safe. Try an ingredient from the label.',
};

export default function HouseholdStep({ form, name, others }) {
  const housemates = others.length > 3 ? 'your other cats' : listed(others.map((cat) => cat.name));
  return (
    <>
      {others.length > 0 && (
        <OptionRow
          plain
          title={`Use these answers for ${housemates} too`}
          checked={form.values.isShared}
          onPress={() => form.change({ isShared: !form.values.isShared })}
        />
      )}
      <HazardField
        label={`Which plants does ${name} live with?`}
        hint="Count the home, the garden and flowers in a vase."
        picker={PLANT_PICKER}
        {...form.field('plants')}
      />
      <HazardField
        label="And which cleaning products?"
        hint={`Count those used where ${name} walks or eats, or kept within reach. Detergent shut in a machine or a cupboard does not count.`}
        picker={CLEANER_PICKER}
        {...form.field('cleaners')}
      />
    </>
  );
}
