import { CLEANERS, PLANTS } from '../advice/library.js';
import { describeBreed, describePicks } from '../advice/profile.js';
import { describeAge } from '../utils/age.js';
import { describeSex, describeWater, DIET_WORDS, LIVING_WORDS } from '../utils/profileWords.js';
import { formatWeight } from '../utils/weightUnits.js';
import BasicsStep from './components/BasicsStep.js';
import BreedStep from './components/BreedStep.js';
import CleanersStep from './components/CleanersStep.js';
import DietStep from './components/DietStep.js';
import LivingStep from './components/LivingStep.js';
import PlantsStep from './components/PlantsStep.js';
import VetStep from './components/VetStep.js';
import WaterStep from './components/WaterStep.js';
import WeightStep from './components/WeightStep.js';

/** The owner counts seven steps: the last, the household, has a page for each of its two lists. */
export const STEP_COUNT = 7;

/** `summary(cat, { today, weight, unit })` is a step's answer in a line. */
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
    name: 'plants',
    title: 'Plants',
    icon: 'sprout-outline',
    Fields: PlantsStep,
    summary: (cat) => describePicks(PLANTS, cat.plants),
  },
  {
    name: 'cleaners',
    title: 'Cleaning products',
    icon: 'spray-bottle',
    Fields: CleanersStep,
    summary: (cat) => describePicks(CLEANERS, cat.cleaners),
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
