import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotion } from '../styles/motion';
import { RADIUS, SPACE, themedStyles } from '../styles/theme';

export const useCardStyles = themedStyles((colours) => ({
  card: {
    gap: SPACE.m,
    padding: SPACE.l,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
    boxShadow: colours.shadow,
  },
}));

export function Card({ style, ...props }) {
  return <View style={[useCardStyles().card, style]} {...props} />;
}

export function SlideIn({ style, ...props }) {
  return <Animated.View style={[style, useMotion('slideIn')]} {...props} />;
}
