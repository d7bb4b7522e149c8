import * as v from 'valibot';

/** Checks a required field's type only, and an optional field in full. */
function createTypeCheck(schema) {
  const { type, options, wrapped } = schema;
  switch (type) {
    case 'string':
    case 'number':
    case 'boolean':
      return value => typeof value === type;
    case 'array':
      return Array.isArray;
    case 'picklist':
      return value => options.includes(value);
    case 'nullable': {
      const hasType = createTypeCheck(wrapped);
      return value => value === null || hasType(value);
    }
    default:
      return value => value === undefined || v.is(schema, value);
  }
}

/**
 * Derives every check of a record from one list of fields.
 * - `schema`, for import, checks every value and drops unknown fields.
 * - `findInvalidField`, for a save, checks the values that changed.
 * - `hasShape`, for launch, checks types: `schema` would take ten times as
 *   long as parsing the text.
 * @param {object} fields the valibot schema of each field
 * @param {(record: object) => string | null} [findConflict] names the field
 *   whose value contradicts another field's
 */
export function defineRecord(fields, findConflict = () => null) {
  const fieldNames = Object.keys(fields);
  const typeChecks = Object.entries(fields).map(([name, schema]) => ({
    name,
    hasType: createTypeCheck(schema),
  }));

  const hasShape = record =>
    typeof record === 'object' &&
    record !== null &&
    typeChecks.every(({ name, hasType }) => hasType(record[name])) &&
    findConflict(record) === null;

  const schema = v.pipe(
    v.object(fields),
    v.rawCheck(({ dataset, addIssue }) => {
      const key = dataset.issues ? null : findConflict(dataset.value);
      if (key !== null) {
        addIssue({ message: 'contradicts another field', path: [{ key }] });
      }
    }),
  );

  function findInvalidField(record, previousRecord) {
    const isInvalid = name =>
      (!previousRecord || record[name] !== previousRecord[name]) &&
      !v.is(fields[name], record[name]);
    return fieldNames.find(isInvalid) ?? findConflict(record);
  }

  return { schema, hasShape, findInvalidField };
}
