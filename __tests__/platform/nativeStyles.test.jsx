import { render, screen } from '@testing-library/react-native';
import { vars } from 'nativewind';
import { execFileSync } from 'node:child_process';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { cssToReactNativeRuntime } from 'react-native-css-interop/dist/css-to-rn';
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { PALETTES } from '../../src/constants/tokens';
import { openTab } from '../support/interactions';
import { listClassNames } from '../support/listClassNames';
import { renderApp } from '../support/renderApp';

const COLOR_VARIABLES = vars(
  Object.fromEntries(
    Object.keys(PALETTES.light).map(role => [`--color-${role}`, '1 2 3']),
  ),
);

let stylesheet;

beforeAll(() => {
  const css = execFileSync(
    'node_modules/.bin/tailwindcss',
    ['-i', 'global.css', '--no-autoprefixer'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  stylesheet = cssToReactNativeRuntime(css, { inlineRem: 16 });
  injectData(stylesheet);
});

function hasStyle(className) {
  const values = Object.values(
    StyleSheet.flatten(screen.getByTestId(className).props.style) ?? {},
  );
  return values.length > 0 && !values.includes(undefined);
}

test("every class resolves to a style in the phone's runtime", () => {
  const classNames = listClassNames();
  render(
    <View className="flex-1" style={COLOR_VARIABLES}>
      {classNames.map(className => (
        <Text key={className} testID={className} className={className} />
      ))}
    </View>,
  );

  expect(classNames).toContain('rounded-card');
  expect(classNames.filter(className => !hasStyle(className))).toEqual([]);
});

test("no class has a declaration that the phone's runtime drops", () => {
  const droppedClassNames = listClassNames().filter(
    className => stylesheet.rules[className]?.warnings?.length > 0,
  );

  expect(droppedClassNames).toEqual([]);
});

// The runtime remounts a view that gains such a class after its first render.
test('no class sets a variable, an animation, a container or a pseudo-class', () => {
  const flags = ['variables', 'animation', 'container', 'active', 'focus'];
  const remountingClassNames = listClassNames().filter(className =>
    flags.some(flag => stylesheet.rules[className]?.[flag]),
  );

  expect(remountingClassNames).toEqual([]);
});

test.each([
  ['light', 'rgba(255, 255, 255, 1)'],
  ['dark', 'rgba(30, 41, 59, 1)'],
])(
  'a card takes the colour of the %s theme',
  async (theme, backgroundColor) => {
    await renderApp({ data: { settings: { theme } } });

    await openTab('Focus');

    expect(screen.getByTestId('linked-task')).toHaveStyle({
      backgroundColor,
      borderRadius: 22,
    });
  },
);
