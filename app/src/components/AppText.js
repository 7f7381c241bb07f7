import { StyleSheet, Text } from 'react-native';
import { useColours } from '../styles/theme';
import { TYPE } from '../styles/typography';

const VARIANTS = StyleSheet.create(
  Object.fromEntries(Object.entries(TYPE).map(([name, { style }]) => [name, { ...style, flexShrink: 1 }])),
);

/** All text goes through here. `variant` names an entry of TYPE and `tone` a colour of the theme. */
export function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const colours = useColours();
  return (
    <Text
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[VARIANTS[variant], { color: colours[tone] }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, variant = 'section', ...props }) => (
  <AppText role="heading" aria-level={level} variant={variant} {...props} />
);
