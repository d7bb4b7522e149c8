import { shallow } from 'zustand/shallow';

/** A comparator for `memo` that compares `dayStatuses` by value, since each render builds a new array. */
export function hasSameRowProps(
  { dayStatuses: previousStatuses, ...previousProps },
  { dayStatuses: nextStatuses, ...nextProps },
) {
  return (
    shallow(previousStatuses, nextStatuses) && shallow(previousProps, nextProps)
  );
}
