import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { View } from 'react-native';

import { colors, getRgbChannels, type Tone } from './colors';
import tokens from './tokens.json';

export type ThemeRole = keyof typeof tokens.roles;

interface Theme {
  role: ThemeRole;
  accent: string;
  raised: string;
  gradient: readonly [string, string];
  getToneColor: (tone: Tone) => string;
}

function createTheme(role: ThemeRole): Theme {
  const { accent, raised, gradientStart, gradientEnd } = tokens.roles[role];
  return {
    role,
    accent,
    raised,
    gradient: [gradientStart, gradientEnd],
    getToneColor: (tone) => (tone === 'accent' ? accent : colors[tone]),
  };
}

const ThemeContext = createContext(createTheme('deputy'));

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Fills its parent and defines the `accent` and `raised` Tailwind colours for `role`. */
export function ThemeProvider({ role, children }: { role: ThemeRole; children: ReactNode }) {
  const theme = useMemo(() => createTheme(role), [role]);
  const variables = useMemo(
    () =>
      vars({
        '--color-accent': getRgbChannels(theme.accent).join(' '),
        '--color-raised': getRgbChannels(theme.raised).join(' '),
      }),
    [theme],
  );

  return (
    <ThemeContext value={theme}>
      <View className="flex-1" style={variables}>
        {children}
      </View>
    </ThemeContext>
  );
}
