const path = require('node:path');

const { COLORS, FONT_FAMILIES, RADII, SIZES, TYPE_SCALE } = require('./constants/theme');
const { getColorVariableName, toKebabCase } = require('./constants/theme-variables');

function mapValues(record, transform) {
  return Object.fromEntries(Object.entries(record).map(([key, value]) => [key, transform(value)]));
}

function toPixels(length) {
  return `${length}px`;
}

const tokenColors = Object.fromEntries(
  Object.keys(COLORS.dark).map((token) => [
    toKebabCase(token),
    `rgb(var(${getColorVariableName(token)}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  // Absolute globs, because dev/ uses this file from another working directory.
  content: ['app', 'components', 'dev'].map((directory) => path.join(__dirname, directory, '**/*.{ts,tsx}')),
  presets: [require('nativewind/preset')],
  // `font-semibold` selects a font file through `fontFamily`, and must not also set a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...tokenColors },
    fontSize: mapValues(TYPE_SCALE, ({ fontSize, lineHeight }) => [toPixels(fontSize), toPixels(lineHeight)]),
    extend: {
      fontFamily: mapValues(FONT_FAMILIES, (family) => [family]),
      borderRadius: mapValues(RADII, toPixels),
      spacing: mapValues(SIZES, toPixels),
    },
  },
};
