/** @type {import('tailwindcss').Config} */
module.exports = {
  // Relative to the working directory, which is app/ or dev/.
  content: ['../app/src/**/*.{ts,tsx}', '../dev/preview/**/*.tsx'],
  presets: [require('nativewind/preset'), require('./src/theme/tailwindPreset')],
  darkMode: 'class',
};
