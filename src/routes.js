// Every screen with its link. A screen's code is loaded when it is first opened.

const route = (name, path, load) => ({ name, path, getComponent: () => load().default });

export const SIGNED_OUT_ROUTES = [
  route('Welcome', 'welcome', () => require('./screens/WelcomeScreen.js')),
];

export const SIGNED_IN_ROUTES = [
  route('Cats', '', () => require('./screens/CatListScreen.js')),
  route('NewCat', 'cats/new', () => require('./screens/NewCatScreen.js')),
  route('Cat', 'cats/:catId/:tab?', () => require('./screens/CatScreen.js')),
  route('EditCat', 'cats/:catId/edit', () => require('./screens/EditCatScreen.js')),
  route('EditStep', 'cats/:catId/edit/:step', () => require('./screens/EditStepScreen.js')),
  route('Advice', 'cats/:catId/advice/:adviceCode', () => require('./screens/AdviceScreen.js')),
  route('Closed', 'cats/:catId/closed', () => require('./screens/ClosedScreen.js')),
  route('WeightEntry', 'cats/:catId/weight-entry/:weightId?', () =>
    require('./screens/WeightEntryScreen.js'),
  ),
  route('Visit', 'cats/:catId/visit/:visitId', () => require('./screens/VisitScreen.js')),
  route('VisitEntry', 'cats/:catId/visit-entry/:visitId?', () =>
    require('./screens/VisitEntryScreen.js'),
  ),
  route('VisitPrep', 'cats/:catId/visit-prep', () => require('./screens/VisitPrepScreen.js')),
  route('Reminders', 'reminders', () => require('./screens/RemindersScreen.js')),
  route('Reminder', 'reminder/:reminderId?', () => require('./screens/ReminderScreen.js')),
  route('Settings', 'settings', () => require('./screens/SettingsScreen.js')),
];

/** These work with or without an account. */
export const URGENT_ROUTES = [
  route('UrgentCheck', 'urgent', () => require('./screens/UrgentCheckScreen.js')),
  route('SeeAVet', 'urgent/see-a-vet', () => require('./screens/SeeAVetScreen.js')),
];

const PRELOADED_ROUTE_NAMES = ['Cat', 'UrgentCheck', 'SeeAVet', 'Advice', 'NewCat'];

const ALL = [...SIGNED_OUT_ROUTES, ...SIGNED_IN_ROUTES, ...URGENT_ROUTES];

export const LINKING = {
  prefixes: ['forewhisker://'],
  config: { screens: Object.fromEntries(ALL.map(({ name, path }) => [name, path])) },
};

/** Evaluates the modules of the most used screens ahead of their first tap, one per idle period. */
export async function preloadScreens(waitForIdle) {
  for (const routeName of PRELOADED_ROUTE_NAMES) {
    await waitForIdle();
    ALL.find(({ name }) => name === routeName).getComponent();
  }
}
