import { PALETTES } from './tokens';

const MIN_TEXT_CONTRAST = 4.5;
const ACCENTS = ['primary', 'focus', 'streak', 'danger'];

const TEXT_PAIRS = [
  ...['foreground', 'foreground-muted', ...ACCENTS].flatMap(role => [
    [role, 'background'],
    [role, 'card'],
  ]),
  ...ACCENTS.flatMap(role => [
    [role, `${role}-surface`],
    ['on-primary', role],
  ]),
];

/** WCAG 2 relative luminance. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16) / 255)
    .map(value =>
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

describe.each(Object.keys(PALETTES))('the %s palette', scheme => {
  test.each(TEXT_PAIRS)('%s is readable on %s', (...roles) => {
    const luminances = roles.map(
      role => getLuminance(PALETTES[scheme][role]) + 0.05,
    );

    expect(
      Math.max(...luminances) / Math.min(...luminances),
    ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
