export { ThemeProvider, useStyles, useTheme } from './ThemeProvider';
export { useAppFonts } from './useAppFonts';
