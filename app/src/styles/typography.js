import { FontDisplay } from 'expo-font';
import { Platform } from 'react-native';

const swapped = (uri) => Platform.select({ web: { uri, display: FontDisplay.SWAP }, default: uri });

export const FONT_FILES = {
  Inter500: swapped(require('@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf')),
  Inter700: swapped(require('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf')),
  Inter800: swapped(require('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf')),
};

// Phones scale text by themselves. Browsers scale only sizes given in rem.
const scalable = (points, maxScale) =>
  Platform.OS === 'web' ? `min(${points / 16}rem, ${points * maxScale}px)` : points;

const family = (weight) =>
  Platform.select({ web: `Inter${weight}, system-ui, sans-serif`, default: `Inter${weight}` });

// The line height leaves room for Vietnamese's stacked accents. Text that is already large grows less.
const type = (size, weight, { maxScale = 2, ...style } = {}) => ({
  maxScale,
  style: {
    fontFamily: family(weight),
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(Math.round(size * 1.35), maxScale),
    ...style,
  },
});

const TABULAR = { fontVariant: ['tabular-nums'] };

export const TYPE = {
  amount: type(32, 800, { maxScale: 1.1, letterSpacing: -0.8 }),
  longAmount: type(27, 800, { maxScale: 1, letterSpacing: -0.8 }),
  title: type(26, 800, { maxScale: 1.4, letterSpacing: -0.5 }),
  headline: type(22, 800, { maxScale: 1.5, letterSpacing: -0.4 }),
  button: type(19, 700, { maxScale: 1.6 }),
  section: type(18, 800, { maxScale: 1.7 }),
  // Headers do not scroll, so their text must leave room for the content.
  subtitle: type(16, 700, { maxScale: 1.2 }),
  strong: type(16, 700),
  body: type(16, 500),
  label: type(14, 700),
  caption: type(14, 500),
  tab: type(11, 700, { maxScale: 1.05, letterSpacing: -0.2 }),
  fixed: type(13, 500, { maxScale: 1.5 }),
  bigDigits: type(26, 800, { maxScale: 1.3, ...TABULAR }),
  digits: type(19, 700, { maxScale: 1.7, ...TABULAR }),
};
