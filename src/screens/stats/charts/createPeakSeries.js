/**
 * Two BarChart series for `values`, so that the bar at `peakIndex` stands out.
 * @param {(?number)[]} values
 * @param {'primary' | 'focus'} tone
 */
export function createPeakSeries(values, peakIndex, tone = 'primary') {
  const selectValues = isPeak =>
    values.map((value, index) =>
      value === null || (index === peakIndex) === isPeak ? value : 0,
    );
  return [
    { tone: `${tone}-soft`, values: selectValues(false) },
    { tone, values: selectValues(true) },
  ];
}
