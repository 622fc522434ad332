import { until } from '../server/until.js';

const USUAL_CAT = {
  name: 'Miso',
  sex: 'Female',
  neutered: 'Yes',
  age: '3',
  ageUnit: 'years',
  weight: '4',
  diet: 'Dry only',
  fountain: 'No',
  living: 'Indoor',
  plants: [],
  cleaners: [],
};

const startingWith = (text) => new RegExp(`^${text.replace(/[^\w\s]/g, '\\$&')}`);

/** Uses a page as an owner would: by the roles and names of what is on the screen in front. */
export function ownerOn(page, site) {
  const byRole = (role, name, within = page) => within.getByRole(role, { name, exact: true });
  const row = (role, name, within) => byRole(role, startingWith(name), within).first();

  const owner = {
    page,
    byRole,
    row,
    button: (name) => byRole('button', name),
    heading: (name) => byRole('heading', name),
    field: (name) => byRole('textbox', name),
    text: (text) => page.getByText(text).filter({ visible: true }),
    problem: () => page.getByRole('alert'),
    cards: () => page.getByRole('article'),
    titles: () => page.getByRole('article').getByRole('heading'),

    go: (path) => page.goto(site.origin + path),
    tap: (name) => owner.button(name).click(),
    open: (name) => row('button', name).click(),
    tab: (name) => byRole('tab', name).click(),
    choose: (name) => row('radio', name).click(),
    tick: (name) => row('checkbox', name).click(),
    type: (name, text) => owner.field(name).fill(text),
    search: (noun, text) => byRole('searchbox', `Search ${noun}`).fill(text),

    setOffline: (isOffline) => page.context().setOffline(isOffline),
    /** Unlike going offline, this still lets the page reload. Gives the way to undo it. */
    async blockApi() {
      await page.route('**/api/**', (route) => route.abort());
      return () => page.unroute('**/api/**');
    },
    bringToFront: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),

    /** Keeps bringing the app to the front, which syncs, until something shows. */
    syncUntil: (locator) => until(() => owner.bringToFront().then(() => locator.isVisible())),

    countPhotoFiles: () =>
      page.evaluate(async () => {
        const done = (request) =>
          new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
        const database = await done(indexedDB.open('forewhisker'));
        return done(database.transaction('photos').objectStore('photos').count());
      }),

    async requestCode(email) {
      await owner.type('E-mail address', email);
      await owner.tap('Send me a code');
      return site.mailbox.nextCode(email);
    },

    async signIn(email) {
      await owner.type('Sign-in code', await owner.requestCode(email));
      await owner.field('Sign-in code').waitFor({ state: 'detached' });
    },

    async pick(noun, names) {
      if (names.length === 0) {
        await row('checkbox', 'None', byRole('group', `Quick answers for ${noun}`)).check();
      }
      for (const name of names) {
        await owner.search(noun, name);
        await byRole('group', `List of ${noun}`).getByRole('checkbox').first().check();
      }
    },

    /** Answers New cat's first `steps` steps, going on from each. */
    async describeCat(changes, steps = 7) {
      const cat = { ...USUAL_CAT, ...changes };
      const answers = [
        async () => {
          await owner.type('Your cat’s name', cat.name);
          await owner.choose(cat.sex);
          await owner.choose(cat.neutered);
          await owner.type('Age', cat.age);
          await owner.choose(cat.ageUnit);
        },
        async () => {
          if (!cat.breed) return;
          await owner.search('breeds', cat.breed);
          await page.getByRole('radio').first().click();
        },
        async () => {
          if (cat.unit) await owner.choose(cat.unit);
          await owner.type(/^Weight in/, cat.weight);
        },
        () => owner.choose(cat.diet),
        () => owner.choose(cat.fountain),
        () => owner.choose(cat.living),
        async () => {
          await owner.pick('plants', cat.plants);
          await owner.tap('Next');
          await owner.pick('products', cat.cleaners);
        },
      ];
      for (const answer of answers.slice(0, steps)) {
        await answer();
        await owner.tap(/^(Next|See the report)$/);
      }
    },

    async editStep(name, step) {
      await owner.tap(`Edit ${name}`);
      await owner.open(step);
    },

    async addPhoto(buffer) {
      const chooser = page.waitForEvent('filechooser');
      await owner.tap('Choose photo');
      await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    },
  };
  return owner;
}
