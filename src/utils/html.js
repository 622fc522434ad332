import escapeHtml from 'escape-html';

const render = (value) => {
  if (Array.isArray(value)) return value.map(render).join('');
  if (value === false || value === undefined) return '';
  return value.markup ?? escapeHtml(value);
};

/** A template tag that escapes every value but other `html` templates. The text is its `markup`. */
export function html(strings, ...values) {
  return { markup: strings.reduce((text, part, index) => text + render(values[index - 1]) + part) };
}
