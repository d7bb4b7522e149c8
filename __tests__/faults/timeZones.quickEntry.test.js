/** @jest-environment ./__tests__/faults/support/timeZoneEnvironment.js */
/* global setTimeZone */
import { parseLine } from '../../src/domain/quickEntry/testSupport/parseLine';
import { OFFSET_TRANSITIONS } from './support/offsetTransitions';

function parseAt(timestamp, text) {
  return parseLine(text, { now: new Date(timestamp) });
}

describe.each(OFFSET_TRANSITIONS)(
  'in %s from %s to %s',
  (timeZone, oldOffset, newOffset, saturday, sunday, monday) => {
    const saturdayNight = `${saturday}T23:30:00${oldOffset}`;

    beforeAll(() => setTimeZone(timeZone));

    test.each([
      ['call today', saturday, null],
      ['call tomorrow', sunday, null],
      ['call in 2 days', monday, null],
      ['call monday 9am', monday, '09:00'],
      ['call next week', monday, null],
      ['call 8am', sunday, '08:00'],
      ['call 11:45pm', saturday, '23:45'],
    ])('"%s" is parsed by calendar', (text, dueDate, dueTime) => {
      expect(parseAt(saturdayNight, text)).toMatchObject({
        title: 'call',
        dueDate,
        dueTime,
      });
    });

    test('"in 12 hours" is parsed as elapsed time', () => {
      const { dueDate, dueTime } = parseAt(saturdayNight, 'call in 12 hours');

      expect(
        Date.parse(`${dueDate}T${dueTime}:00${newOffset}`) -
          Date.parse(saturdayNight),
      ).toBe(12 * 3600000);
    });
  },
);
