import { CLEANERS, PLANTS } from '../advice/library.js';
import { describeBreed, describePicks } from '../advice/profile.js';
import { describeAge } from '../utils/age.js';
import { describeSex, describeWater, DIET_WORDS, LIVING_WORDS } from '../utils/profileWords.js';
import { formatWeight } from '../utils/weightUnits.js';
import BasicsStep from './components/BasicsStep.js';
import BreedStep from './components/BreedStep.js';
import DietStep from './components/DietStep.js';
import HouseholdStep from './components/HouseholdStep.js';
import LivingStep from './components/LivingStep.js';
import VetStep from './components/VetStep.js';
import WaterStep from './components/WaterStep.js';
import WeightStep from './components/WeightStep.js';

/** The seven steps of a profile. `summary(cat, { today, weight, unit })` is its answer in a line. */
export const PROFILE_STEPS = [
  {
    name: 'basics',
    title: 'The basics',
    icon: 'cat',
    Fields: BasicsStep,
    summary: (cat, { today }) => `${cat.name} · ${describeSex(cat)} · ${describeAge(cat, today)}`,
  },
  { name: 'breed', title: 'Breed', icon: 'dna', Fields: BreedStep, summary: describeBreed },
  {
    name: 'weight',
    title: 'Weight',
    icon: 'scale-bathroom',
    Fields: WeightStep,
    summary: (_cat, { weight, unit }) => (weight ? formatWeight(weight.kg, unit) : 'Not recorded'),
  },
  {
    name: 'diet',
    title: 'Diet',
    icon: 'bowl-mix-outline',
    Fields: DietStep,
    summary: (cat) => DIET_WORDS[cat.diet],
  },
  {
    name: 'water',
    title: 'Water',
    icon: 'water-outline',
    Fields: WaterStep,
    summary: describeWater,
  },
  {
    name: 'living',
    title: 'Indoors or out',
    icon: 'home-outline',
    Fields: LivingStep,
    summary: (cat) => LIVING_WORDS[cat.living],
  },
  {
    name: 'household',
    title: 'Around the home',
    icon: 'sprout-outline',
    Fields: HouseholdStep,
    summary: ({ plants, cleaners }) =>
      `Plants: ${describePicks(PLANTS, plants)}\nCleaners: ${describePicks(CLEANERS, cleaners)}`,
  },
];

export const EDIT_STEPS = [
  ...PROFILE_STEPS,
  {
    name: 'vet',
    title: 'Your vet’s phone',
    icon: 'phone-outline',
    Fields: VetStep,
    summary: (cat) => cat.vetPhone ?? 'Add it to call with one tap',
  },
];
