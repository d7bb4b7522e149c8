/** Two BarChart series for `values`, so that the bar at `peakIndex` stands out. */
export function createPeakSeries(values, peakIndex) {
  const filterValues = isPeak =>
    values.map((value, index) =>
      (index === peakIndex) === isPeak ? value : 0,
    );
  return [
    { tone: 'primary-soft', values: filterValues(false) },
    { tone: 'primary', values: filterValues(true) },
  ];
}
