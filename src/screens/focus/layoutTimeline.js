import {
  HOURS_PER_DAY,
  SECONDS_PER_HOUR,
  getTimestampTime,
} from '../../utils/dates';

const LABEL_COUNT = 6;

// As in the statistics, a session's time lies directly before its end.
function getHourSpan({ id, endedAt, activeSeconds }) {
  const [hour, minute] = getTimestampTime(endedAt).split(':').map(Number);
  const end = hour + minute / 60;
  return {
    id,
    start: Math.max(0, end - activeSeconds / SECONDS_PER_HOUR),
    end,
  };
}

/**
 * Fits 6, 12, 18 or 24 hours around the `sessions` of one day; at least one.
 * @returns {{hours: number[], blocks: {id, left: number, width: number}[]}}
 * evenly spaced label `hours`, and `left` and `width` as fractions of the axis
 */
export function layoutTimeline(sessions) {
  const spans = sessions.map(getHourSpan);
  const firstHour = Math.floor(Math.min(...spans.map(span => span.start)));
  const lastHour = Math.floor(Math.max(...spans.map(span => span.end)));
  const usedHourCount = lastHour - firstHour + 1;
  const hourStep = Math.ceil(usedHourCount / LABEL_COUNT);
  const hourCount = hourStep * LABEL_COUNT;
  const margin = Math.floor((hourCount - usedHourCount) / 2);
  const startHour = Math.min(
    Math.max(0, firstHour - margin),
    HOURS_PER_DAY - hourCount,
  );
  return {
    hours: Array.from(
      { length: LABEL_COUNT },
      (_, index) => startHour + index * hourStep,
    ),
    blocks: spans.map(({ id, start, end }) => ({
      id,
      left: (start - startHour) / hourCount,
      width: (end - start) / hourCount,
    })),
  };
}
