/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', '../dev/preview/**/*.tsx'] },
  presets: [require('nativewind/preset'), require('./src/theme/tailwindPreset')],
  darkMode: 'class',
};
