import { assertStyledBundle } from './assertStyledBundle';

const COMPONENT_CODE = 'jsx(View, { className: "bg-background" })';
const STYLE_CODE = 'injectData({"rules":{"bg-background":{"n":[]}}})';

function createGraph(dev, moduleCodes) {
  return {
    transformOptions: { dev, platform: 'ios' },
    dependencies: new Map(
      moduleCodes.map((code, index) => [
        index,
        { output: [{ data: { code } }] },
      ]),
    ),
  };
}

test('rejects a release bundle that uses a class but lacks its rule', () => {
  expect(() =>
    assertStyledBundle(createGraph(false, [COMPONENT_CODE])),
  ).toThrow('The ios release bundle has no NativeWind styles');
});

test('accepts a release bundle with compiled styles', () => {
  expect(() =>
    assertStyledBundle(createGraph(false, [COMPONENT_CODE, STYLE_CODE])),
  ).not.toThrow();
});

test('accepts a debug bundle, whose styles arrive by Fast Refresh', () => {
  expect(() =>
    assertStyledBundle(createGraph(true, [COMPONENT_CODE])),
  ).not.toThrow();
});
