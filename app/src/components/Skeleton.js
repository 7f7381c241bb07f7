import Animated from 'react-native-reanimated';
import { useTexts } from '../contexts/ServicesContext';
import { useMotion } from '../styles/motion';
import { RADIUS, useColours } from '../styles/theme';

export function Skeleton({ height, width }) {
  const shape = {
    height,
    width,
    borderRadius: Math.min(RADIUS.card, height / 3),
    backgroundColor: useColours().line,
  };
  return (
    <Animated.View
      role="progressbar"
      aria-label={useTexts().t('common.loading')}
      style={[shape, useMotion('shimmer')]}
    />
  );
}
