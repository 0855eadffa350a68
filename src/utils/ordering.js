export function sortByOrder(records) {
  return [...records].sort((first, second) => first.order - second.order);
}

/** Returns records with `order` equal to their index; unchanged ones keep their identity. */
export function renumberRecords(records) {
  return records.map((record, order) =>
    record.order === order ? record : {...record, order},
  );
}
