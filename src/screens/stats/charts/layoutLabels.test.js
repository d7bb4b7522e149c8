import { layoutLabels } from './layoutLabels';

const LABEL_SETS = [
  ['Mon', 'Tue', 'Wed'],
  ['M', 'T', 'W'],
];

function layoutBands(labelSets, bandWidth) {
  return layoutLabels(labelSets, {
    bandWidth,
    width: bandWidth * labelSets[0].length,
    characterWidth: 7,
  });
}

test.each([
  [40, ['Mon', 'Tue', 'Wed']],
  [20, ['M', 'T', 'W']],
  [8, ['M', 'W']],
])('bands of %i points keep the labels that fit', (bandWidth, expected) => {
  expect(layoutBands(LABEL_SETS, bandWidth).map(label => label.text)).toEqual(
    expected,
  );
});

test('a label wider than its band stays inside the chart', () => {
  const [label] = layoutBands([['Jan 11', null, null, null, null]], 10);

  expect(label.center).toBeGreaterThanOrEqual(label.halfWidth);
});
