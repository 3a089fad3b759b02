const palette = require('./src/constants/palette.json');

const mapColours = (colours, toEntry) => Object.fromEntries(Object.entries(colours).map(toEntry));
const variables = (colours) => ({ ':root': mapColours(colours, ([name, value]) => [`--${name}`, value]) });
const dmSans = (weight) => [`DMSans_${weight}`, 'sans-serif'];

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./app/**/*.tsx', './src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  // No class is ever set: the variables below follow the system. With 'media', NativeWind throws in a browser
  // under the dev server.
  darkMode: 'class',
  theme: {
    extend: {
      colors: mapColours(palette.light, ([name]) => [name, `var(--${name})`]),
      boxShadow: { sm: '0px 1px 3px rgba(11, 29, 58, 0.07)', md: '0px 3px 8px rgba(11, 29, 58, 0.28)' },
      fontFamily: {
        w400: dmSans('400Regular'),
        w500: dmSans('500Medium'),
        w600: dmSans('600SemiBold'),
        w700: dmSans('700Bold'),
      },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ...variables(palette.light),
        '@media (prefers-color-scheme: dark)': variables(palette.dark),
      }),
  ],
};
