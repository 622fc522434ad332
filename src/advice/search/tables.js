// What the search needs to know of each row. Of rows that share a name, the higher `priority`
// comes first, and the order of the entries settles any tie.
import breeds from '../content/breeds.json' with { type: 'json' };
import cleaners from '../content/cleaners.json' with { type: 'json' };
import plants from '../content/plants.json' with { type: 'json' };

const PRIORITY_OF_DANGER = { 'life-threatening': 3, serious: 2, mild: 1 };

const commonestPlants = () =>
  plants.commonest.map((code) => plants.items.find((row) => row.code === code));

export const PLANTS = {
  openingRows: commonestPlants,
  entries() {
    const distinctiveNames = new Set(plants.distinctiveNames);
    return [...new Set([...commonestPlants(), ...plants.items])].map((row) => ({
      row,
      // Old labels still carry a few offensive names, which are found but never repeated.
      ownNames: [row.name, row.botanicalName, ...(row.unshownNames ?? [])],
      otherNames: row.otherNames,
      distinctiveNames,
      isHarmless: row.adviceCode === null,
      priority: PRIORITY_OF_DANGER[row.danger] ?? 0,
    }));
  },
};

export const CLEANERS = {
  openingRows: () => cleaners.items,
  entries: () =>
    cleaners.items.map((row) => ({
      row,
      ownNames: [row.name, ...row.ingredients.slice(0, 2)],
      otherNames: [...row.otherNames, ...row.ingredients.slice(2)],
      isHarmless: row.adviceCode === null,
      priority: 0,
    })),
};

export const BREEDS = {
  openingRows: () => breeds.items,
  entries: () =>
    breeds.items.map((row) => ({
      row,
      ownNames: [row.name],
      otherNames: row.otherNames,
      isHarmless: false,
      // A "Siamese cross" is mixed before it is Siamese.
      priority: row.code === 'mixed' ? 1 : 0,
    })),
};
