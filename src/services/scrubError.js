const TYPE_NAME = /^\w*(Error|Exception)$/;

// Takes the function and "file:line:column" from "at save (address at /folder/file:1:482)".
const FRAME = /^\s+at (?:([\w$.<>?# ]*) \()?(?:.*[/ ])?([\w.-]+:\d+:\d+)\)?$/;

// A stack opens with the message, which can have many lines, and they can look like frames. If the
// message has changed since the stack was written, there is no telling where it ends.
function textAfterMessage({ stack, message }) {
  if (typeof stack !== 'string' || typeof message !== 'string') return '';
  const afterName = stack.replace(/^[^:\n]*(: )?/, '');
  return afterName.startsWith(`${message}\n`) ? afterName.slice(message.length) : '';
}

function framesOf(error) {
  const lines = textAfterMessage(error).split('\n').slice(1);
  // Some libraries append the stack of a cause, message and all.
  const end = lines.findIndex((line) => !/^\s+(at |\.\.\. skipping)/.test(line));
  const own = end === -1 ? lines : lines.slice(0, end);
  return own
    .map((line) => FRAME.exec(line))
    .filter(Boolean)
    .map(([, name, place]) => `    at ${name || '<unknown>'} (${place})`);
}

function describe(thrown) {
  try {
    if (!thrown?.stack) return ['NonError'];
    return [TYPE_NAME.test(thrown.name) ? thrown.name : 'Error', ...framesOf(thrown)];
  } catch {
    return ['UnreadableError'];
  }
}

/**
 * A new error with only the type and stack frames of whatever was thrown. A message, a cause or any
 * other property may quote an address or a cat's profile.
 */
export function scrubError(thrown) {
  const [type, ...frames] = describe(thrown);
  // Crashlytics drops an error in whose stack it finds no frame.
  if (frames.length === 0) frames.push('    at <unknown> (unknown:0:0)');
  // It sends the message and not the name, so the type stands in both.
  const stack = [`${type}: ${type}`, ...frames].join('\n');
  return Object.assign(new Error(type), { name: type, stack });
}
