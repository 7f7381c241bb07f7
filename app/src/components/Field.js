import { View } from 'react-native';
import { RADIUS, ROW, SPACE, useColours } from '../styles/theme';
import { TYPE } from '../styles/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The frame of an input, coloured by its `error` or `warning`. */
export function useInputBox({ error, warning } = {}) {
  const colours = useColours();
  const marked = (error && colours.danger) || (warning && colours.wait);
  return {
    ...ROW,
    gap: SPACE.s,
    minHeight: 52,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.input,
    borderWidth: marked ? 2 : 1,
    borderColor: marked || colours.outline,
    backgroundColor: warning && !error ? colours.waitTint : colours.card,
  };
}

/** The props that give a text input the app's type and colours. */
export function useInputText(variant, style) {
  const colours = useColours();
  // iOS misplaces an input's text when it has a line height.
  const { lineHeight, ...type } = TYPE[variant].style;
  return {
    maxFontSizeMultiplier: TYPE[variant].maxScale,
    placeholderTextColor: colours.secondary,
    style: [type, { color: colours.text }, style],
  };
}

/** A labelled input, with its error or warning right under it. `after` goes below those. */
export function Field({ label, error, warning, after, children }) {
  const tone = error ? 'danger' : 'wait';
  return (
    <View style={{ gap: SPACE.xs + 2 }}>
      <AppText variant="strong">{label}</AppText>
      {children}
      {Boolean(error || warning) && (
        <View role={error ? 'alert' : undefined} aria-live="polite" style={[ROW, { gap: SPACE.xs }]}>
          <Icon name={error ? 'alert-circle' : 'eye'} size={18} tone={tone} />
          <AppText tone={tone}>{error || warning}</AppText>
        </View>
      )}
      {after}
    </View>
  );
}
