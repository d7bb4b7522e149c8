import * as v from 'valibot';

function createConflictCheck(findConflict) {
  return v.rawCheck(({ dataset, addIssue }) => {
    const key = dataset.issues ? null : findConflict(dataset.value);
    if (key !== null) {
      addIssue({ message: 'contradicts another field', path: [{ key }] });
    }
  });
}

/**
 * Derives the checks of launch, save and import from one list of fields.
 * @param {object} fields the valibot schema of each field
 * @param {(record: object) => string | null} [options.findConflict] names the
 *   field whose value contradicts another field's
 * @param {(record: object) => boolean} [options.hasCommonShape] lets launch
 *   accept the most frequent kind of record on its types alone, since the schema
 *   takes ten times as long as JSON.parse. Only the schema refuses a record.
 */
export function defineRecord(
  fields,
  { findConflict, hasCommonShape = () => false } = {},
) {
  const fieldNames = Object.keys(fields);

  /** For import. Its output is normalized, and has no unknown fields. */
  const schema = findConflict
    ? v.pipe(v.object(fields), createConflictCheck(findConflict))
    : v.object(fields);

  /** For launch. */
  function isReadable(record) {
    return (record !== null && hasCommonShape(record)) || v.is(schema, record);
  }

  /** For a save. It checks the fields that differ from `previousRecord`. */
  function findInvalidField(record, previousRecord) {
    const isInvalid = name =>
      (!previousRecord || record[name] !== previousRecord[name]) &&
      !v.is(fields[name], record[name]);
    return fieldNames.find(isInvalid) ?? findConflict?.(record) ?? null;
  }

  return { fieldNames, schema, isReadable, findInvalidField };
}
