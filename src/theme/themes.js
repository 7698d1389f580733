import { DarkTheme, DefaultTheme } from '@react-navigation/native';

import { darkColors, lightColors } from './colors';
import { fonts, opacity, radius, shadows, size, spacing, typography } from './tokens';

/**
 * @typedef {'primary' | 'success' | 'warning' | 'danger' | 'accent' | 'neutral' | 'inverse' |
 *   'alarm'} Tone A foreground and background pair. `inverse` is for use on a hero or alarm card.
 */
function createTones(colors) {
  return {
    primary: { foreground: colors.primary, background: colors.primarySoft },
    success: { foreground: colors.success, background: colors.successSoft },
    warning: { foreground: colors.warning, background: colors.warningSoft },
    danger: { foreground: colors.danger, background: colors.dangerSoft },
    accent: { foreground: colors.accent, background: colors.accentSoft },
    neutral: { foreground: colors.neutral, background: colors.neutralSoft },
    inverse: { foreground: colors.onHero, background: colors.onHeroSoft },
    alarm: { foreground: colors.onAlarm, background: colors.alarm },
  };
}

function createNavigationTheme(colors, isDark) {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.alarm,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      bold: { fontFamily: fonts.bold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.extrabold, fontWeight: 'normal' },
    },
  };
}

function createTheme(colors, isDark) {
  return {
    isDark,
    colors,
    tones: createTones(colors),
    navigationTheme: createNavigationTheme(colors, isDark),
    fonts,
    typography,
    spacing,
    radius,
    size,
    opacity,
    shadows,
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);
