import advice from './content/advice.json' with { type: 'json' };
import breeds from './content/breeds.json' with { type: 'json' };
import cleaners from './content/cleaners.json' with { type: 'json' };
import plants from './content/plants.json' with { type: 'json' };
import sources from './content/sources.json' with { type: 'json' };
import urgentSigns from './content/urgent-signs.json' with { type: 'json' };

// A record may hold a code from a newer app, so a look-up in any of these can miss.
export const byCode = ({ items }) => new Map(items.map((item) => [item.code, item]));

export const LIBRARY_VERSION = advice.version;
export const ADVICE = byCode(advice);
export const BREEDS = byCode(breeds);
export const CLEANERS = byCode(cleaners);
export const PLANTS = byCode(plants);
export const SOURCES = byCode(sources);
export const SIGNS = byCode(urgentSigns);

/** What the engine runs on, unless it is handed other content to try. */
export const LIBRARY = { advice: ADVICE, breeds: BREEDS, cleaners: CLEANERS, plants: PLANTS };

export const SIGN_GROUPS = urgentSigns.groups.map((group) => ({
  ...group,
  signs: urgentSigns.items.filter((sign) => sign.group === group.code),
}));
