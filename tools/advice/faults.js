/** Runs `inspect(item)` over a file's items. It yields `[field, message]` for each fault. */
export function faultsIn(content, file, inspect) {
  return content[file].items.flatMap((item) =>
    [...inspect(item)].map(([field, message]) => ({ file, item: item.code, field, message })),
  );
}

export function describeFault({ file, item, field, message }) {
  return `${file}.json: ${item}: ${field}: ${message}`;
}
