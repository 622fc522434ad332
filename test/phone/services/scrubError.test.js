import { scrubError } from '../../../src/services/scrubError.js';

const PRIVATE = /Miso|example\.com/;
const everythingIn = (error) => JSON.stringify(error, Object.getOwnPropertyNames(error));

function withStack(error, changes) {
  const { stack } = error;
  return Object.assign(error, { stack }, changes(stack));
}

test('a Hermes stack keeps its type, functions and offsets, but no folder', () => {
  const error = new TypeError('Miso has no weight');
  error.stack = [
    'TypeError: Miso has no weight',
    '    at latestWeight (address at /var/containers/A1/Forewhisker.app/main.jsbundle:1:482113)',
    '    at map (native)',
    '    ... skipping 12 frames',
    '    at ?anon_0_ (address at index.android.bundle:1:9071)',
  ].join('\n');

  expect(scrubError(error).stack.split('\n')).toEqual([
    'TypeError: TypeError',
    '    at latestWeight (main.jsbundle:1:482113)',
    '    at ?anon_0_ (index.android.bundle:1:9071)',
  ]);
});

test('scrubbing twice loses no frames', () => {
  const once = scrubError(new RangeError('Miso'));
  expect(scrubError(once).stack).toBe(once.stack);
});

test.each([
  ['no message', new Error()],
  ['a message of several lines', new Error('Not saved:\nMiso\nana@example.com:1:2')],
  ['a message that looks like frames', new Error('Notes\n    at Miso (example.com:10:30)\n')],
  [
    'a cause and other properties',
    Object.assign(new Error('', { cause: 'Miso' }), { cat: 'Miso' }),
  ],
  [
    'an appended cause',
    withStack(new Error('Failed'), (stack) => ({
      stack: `${stack}\nCaused by: Error\n    at Miso (a:10:30)`,
    })),
  ],
])('an error with %s keeps its frames and nothing else', (_name, error) => {
  expect(everythingIn(scrubError(error))).not.toMatch(PRIVATE);
  expect(scrubError(error).stack).toMatch(/scrubError\.test\.js:\d+:\d+/);
});

test.each([
  ['a string', 'Miso'],
  ['null', null],
  ['a record', { name: 'Miso' }],
  ['a record with a stack', { name: 'Miso', stack: 'Miso' }],
  ['a renamed error', Object.assign(new Error('Failed'), { name: 'Miso' })],
  [
    'an error whose message was replaced',
    withStack(new Error('Old\n    at Miso (a:10:30)'), () => ({ message: 'New' })),
  ],
  [
    'an object that throws when read',
    {
      get stack() {
        throw new Error('Miso');
      },
    },
  ],
])('%s becomes an error that quotes nothing', (_name, thrown) => {
  expect(scrubError(thrown)).toBeInstanceOf(Error);
  expect(everythingIn(scrubError(thrown))).not.toMatch(PRIVATE);
});
