import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const BRAND = {
  brand: '#FD501E',
  onBrand: '#FFFFFF',
  // The gradients darken where white text sits, which the brand colour alone would not carry.
  headerGradient: ['#FD501E', '#DA3C0B', '#CB3507'],
  buttonGradient: ['#FD501E', '#E23F0C'],
  chipFill: '#C2410C',
  winFill: '#15803D',
  dangerFill: '#DC2626',
  scrim: 'rgba(17, 24, 39, 0.55)',
};

const LIGHT = {
  ...BRAND,
  ground: '#F8FAFC',
  card: '#FFFFFF',
  well: '#F1F5F9',
  line: '#E5E7EB',
  outline: '#8A929F',
  text: '#1F2937',
  secondary: '#5F6775',
  secondaryTint: '#F1F5F9',
  accent: '#C2410C',
  accentTint: '#FFF3ED',
  win: '#15803D',
  winTint: '#E8FBEE',
  wait: '#B45309',
  waitTint: '#FEF6D9',
  danger: '#B91C1C',
  dangerTint: '#FEECEC',
  shadow: '0 6px 16px rgba(253, 80, 30, 0.10)',
};

const DARK = {
  ...BRAND,
  ground: '#11151C',
  card: '#1C222C',
  well: '#28303C',
  line: '#333C4A',
  outline: '#77818F',
  text: '#F3F4F6',
  secondary: '#AEB6C2',
  secondaryTint: '#28303C',
  accent: '#FF9466',
  accentTint: '#3A241B',
  win: '#5FDC8C',
  winTint: '#163323',
  wait: '#FBC04E',
  waitTint: '#3A2E12',
  danger: '#FF9B9B',
  dangerTint: '#3F1D1F',
  shadow: '0 6px 16px rgba(0, 0, 0, 0.25)',
};

export const RADIUS = { header: 30, card: 22, button: 18, input: 15, tile: 12, round: 999 };
export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };
export const TOUCH_TARGET = 44;
export const AD_SLOT = { height: 50, gap: 12 };
/** Keeps the app a readable column on tablets and desktops. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };
export const ROW = { flexDirection: 'row', alignItems: 'center' };
export const CENTRED = { alignItems: 'center', justifyContent: 'center' };

const ColoursContext = createContext(LIGHT);

/** Follows the system's light or dark setting, once for the whole app. */
export function ThemeProvider({ children }) {
  return <ColoursContext value={useColorScheme() === 'dark' ? DARK : LIGHT}>{children}</ColoursContext>;
}

export const useColours = () => useContext(ColoursContext);

/** Makes a hook that gives the styles for the current colours. */
export function themedStyles(define) {
  const sheets = new Map();
  return function useStyles() {
    const colours = useColours();
    if (!sheets.has(colours)) sheets.set(colours, StyleSheet.create(define(colours)));
    return sheets.get(colours);
  };
}
