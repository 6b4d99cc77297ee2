import { isDeepStrictEqual } from 'node:util';

/** What checked entries do to the stored records: `{kind, id, record, stored, fields}` for each that differs. */
export function findChanges(entries) {
  return entries.flatMap(({ kind, record, stored }) => {
    const fields = Object.keys(stored ? record : {}).filter(
      (field) => !isDeepStrictEqual(record[field], stored[field]),
    );
    return stored && fields.length === 0 ? [] : { kind, id: record.id, record, stored, fields };
  });
}
