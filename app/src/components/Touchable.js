import { Pressable } from 'react-native';
import { TOUCH_TARGET } from '../styles/theme';

const TARGET = { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET };

/** Anything tappable: large enough for a thumb, and dimmed while pressed or disabled. */
export function Touchable({ role = 'button', style, disabled, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({ pressed }) => [TARGET, style, (pressed || disabled) && { opacity: disabled ? 0.4 : 0.65 }]}
      {...props}
    />
  );
}
