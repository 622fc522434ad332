/** "1 bowl", "2 bowls". */
export function counted(count, one, many = `${one}s`) {
  return `${count} ${count === 1 ? one : many}`;
}

/** "a", "a and b", "a, b and c". Hermes has no Intl.ListFormat. */
export function listed(items) {
  return items.length < 2 ? items.join('') : `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

export function firstSentence(text) {
  return text.slice(0, `${text} `.indexOf('. ') + 1);
}

/** At most `length` characters, with an ellipsis where more were cut. */
export function shortened(text, length) {
  const characters = [...text];
  return characters.length <= length
    ? text
    : `${characters
        .slice(0, length - 1)
        .join('')
        .trimEnd()}…`;
}
