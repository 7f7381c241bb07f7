import { Text } from 'react-native';
import { useColours } from '../styles/theme';
import { TYPE } from '../styles/typography';

/** All text goes through here. `variant` names an entry of TYPE and `tone` a colour of the theme. */
export function AppText({ variant = 'body', tone = 'text', centred, style, ...props }) {
  const colours = useColours();
  const { style: typeStyle, maxScale } = TYPE[variant];
  return (
    <Text
      maxFontSizeMultiplier={maxScale}
      style={[typeStyle, { color: colours[tone], flexShrink: 1 }, centred && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

export const Heading = ({ level = 2, variant = 'section', ...props }) => (
  <AppText role="heading" aria-level={level} variant={variant} {...props} />
);
