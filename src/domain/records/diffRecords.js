/**
 * Compares two versions of a list of immutable records in one pass. A record
 * that moved, or follows a mix of removals and insertions, may be listed as both
 * removed and inserted.
 * @returns {{removedIds: string[], insertions: [index: number, record: object][],
 *   edits: [record: object, previousRecord: object][]}}
 */
export function diffRecords(previousRecords, records) {
  const removedIds = [];
  const insertions = [];
  const edits = [];
  let previousIndex = 0;
  let index = 0;
  while (previousIndex < previousRecords.length || index < records.length) {
    const previousRecord = previousRecords[previousIndex];
    const record = records[index];
    if (record === previousRecord || record?.id === previousRecord?.id) {
      if (record !== previousRecord) {
        edits.push([record, previousRecord]);
      }
      previousIndex += 1;
      index += 1;
    } else if (
      previousRecords.length - previousIndex >=
      records.length - index
    ) {
      removedIds.push(previousRecord.id);
      previousIndex += 1;
    } else {
      insertions.push([index, record]);
      index += 1;
    }
  }
  return { removedIds, insertions, edits };
}
