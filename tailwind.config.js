const { colorVariables } = require('./app/theme/colorVariables');
const { PALETTES } = require('./app/theme/tokens');

// Each colour is a variable that the theme sets, so no class needs a `dark:` twin.
const colors = Object.fromEntries(Object.keys(colorVariables(PALETTES.light)).map((name) => [name, `var(--${name})`]));

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { ...colors, transparent: 'transparent' } },
};
