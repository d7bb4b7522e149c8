import { useMemo } from 'react';
import { useFormatOptions } from '../../../context/useFormatOptions';
import { formatBucket } from '../../../utils/statisticsFormatting';
import { listBucketLabelSets } from '../charts/labelSets';
import { useSelection } from '../useSelection';

/**
 * The state of a chart with one band per bucket. `bucket`, its name `scope` and
 * its `date` are undefined without a selection; a month has no `date`.
 */
export function useBucketChart({ statistics, range, periodKey }, initialIndex) {
  const { buckets } = statistics;
  const formatOptions = useFormatOptions();
  const selection = useSelection(periodKey, initialIndex);
  const labelSets = useMemo(
    () => listBucketLabelSets(buckets, range, formatOptions),
    [buckets, range, formatOptions],
  );
  const bucket = buckets[selection.selectedIndex];
  return {
    bucket,
    scope: bucket && formatBucket(bucket, range, formatOptions),
    date: range === '12m' ? undefined : bucket?.startDate,
    chartProps: { ...selection, labelSets },
  };
}
