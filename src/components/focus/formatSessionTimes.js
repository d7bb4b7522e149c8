import { getTimestampDate, getTimestampTime } from '../../utils/dates';
import { formatDate, formatTime } from '../../utils/formatting';

/** 7:12 – 7:37 AM; with the first date when the session spans two: Jan 10, 11:10 PM – 12:10 AM. */
export function formatSessionTimes({ startedAt, endedAt }, formatOptions) {
  const [start, end] = [startedAt, endedAt].map(timestamp =>
    formatTime(getTimestampTime(timestamp), formatOptions),
  );
  const startDate = getTimestampDate(startedAt);
  if (startDate !== getTimestampDate(endedAt)) {
    return `${formatDate(startDate, 'short', formatOptions)}, ${start} – ${end}`;
  }
  const [startDigits, startMeridiem] = start.split(' ');
  return `${end.endsWith(` ${startMeridiem}`) ? startDigits : start} – ${end}`;
}
