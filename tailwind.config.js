const {
  PALETTES,
  RADII,
  SIZES,
  TYPE_SCALE,
} = require('./src/constants/tokens');

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function toPixels(value) {
  return `${value}px`;
}

module.exports = {
  content: ['./App.jsx', './src/**/*.{js,jsx}', '!./src/**/*.test.*'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(
        PALETTES.light,
        (_, role) => `rgb(var(--color-${role}) / <alpha-value>)`,
      ),
    },
    fontSize: {
      ...mapValues(TYPE_SCALE, sizes => sizes.map(toPixels)),
      // A line height moves the text of a one-line input off centre on iOS.
      input: toPixels(TYPE_SCALE.row[0]),
    },
    extend: {
      borderRadius: mapValues(RADII, toPixels),
      spacing: mapValues(SIZES, toPixels),
    },
  },
};
