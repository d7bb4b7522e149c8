import { useMemo } from 'react';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatBucket } from '../../../utils/statisticsFormatting';
import { listBucketLabelSets } from '../charts/labelSets';
import { useSelection } from '../useSelection';

/**
 * The state of a chart with one band per bucket. `bucket` is the selected one.
 * `describeBucket` gives a bucket's name as `scope`, and a day's `date`.
 */
export function useBucketChart({ statistics, range, periodKey }) {
  const { buckets } = statistics;
  const formatOptions = useFormatOptions();
  const selection = useSelection(periodKey);
  const labelSets = useMemo(
    () => listBucketLabelSets(buckets, range, formatOptions),
    [buckets, range, formatOptions],
  );
  return {
    bucket: buckets[selection.selectedIndex],
    describeBucket: bucket => ({
      scope: formatBucket(bucket, range, formatOptions),
      date: range === '12m' ? null : bucket.startDate,
    }),
    chartProps: { ...selection, labelSets },
  };
}
