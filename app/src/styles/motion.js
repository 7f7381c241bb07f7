import { useReducedMotion } from 'react-native-reanimated';

const MOTIONS = {
  slideIn: {
    animationName: {
      from: { opacity: 0, transform: [{ translateY: 12 }] },
      to: { opacity: 1, transform: [{ translateY: 0 }] },
    },
    animationDuration: 200,
    animationTimingFunction: 'ease-out',
  },
  celebrate: {
    animationName: {
      '0%': { transform: [{ scale: 0.6 }] },
      '60%': { transform: [{ scale: 1.12 }] },
      '100%': { transform: [{ scale: 1 }] },
    },
    animationDuration: 600,
    animationTimingFunction: 'ease-out',
  },
  shimmer: {
    animationName: { from: { opacity: 1 }, to: { opacity: 0.4 } },
    animationDuration: 700,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
};

/** A style for an Animated.View; none when the system asks for reduced motion. */
export const useMotion = (name) => (useReducedMotion() ? null : MOTIONS[name]);
