const tokens = require('./tokens.json');

// These plugins emit CSS variables or animations. When such a class appears after the first
// render, NativeWind remounts the component and, in development, serialises its props, which
// throws on React Navigation's context getters. Use the `style` prop for these effects.
const REMOUNTING_PLUGINS = [
  'animation',
  'backgroundOpacity',
  'borderOpacity',
  'boxShadow',
  'boxShadowColor',
  'fontVariantNumeric',
  'ringWidth',
  'rotate',
  'scale',
  'skew',
  'textOpacity',
  'transform',
  'transitionProperty',
  'translate',
];

/** @type {Partial<import('tailwindcss').Config>} */
module.exports = {
  corePlugins: Object.fromEntries(REMOUNTING_PLUGINS.map((name) => [name, false])),
  theme: {
    colors: {
      ...tokens.colors,
      accent: 'rgb(var(--color-accent) / <alpha-value>)',
      raised: 'rgb(var(--color-raised) / <alpha-value>)',
    },
    extend: {
      borderRadius: Object.fromEntries(
        Object.entries(tokens.radii).map(([name, radius]) => [name, `${radius}px`]),
      ),
    },
  },
};
