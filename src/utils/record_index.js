// Ids come from backup files too, so indexes are Maps: an id may be "__proto__".

export function indexById(records) {
  const recordsById = new Map();
  for (const record of records) {
    recordsById.set(record.id, record);
  }
  return recordsById;
}

/** Returns a Map from each value of fieldName to its records, in input order. */
export function groupByField(records, fieldName) {
  const groups = new Map();
  for (const record of records) {
    const group = groups.get(record[fieldName]);
    if (group) {
      group.push(record);
    } else {
      groups.set(record[fieldName], [record]);
    }
  }
  return groups;
}
