import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { isDate } from '../../../rules';
import { TOUCH_TARGET, useColours } from '../styles/theme';

// The browser's input lies unseen over the children, because it would print month first in some locales.
const UNSEEN = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  opacity: 0,
  cursor: 'pointer',
};

export function DatePicker({ label, value, min, max, onChange, style, children }) {
  const input = useRef(null);
  const [isFocused, setFocused] = useState(false);
  const focusRing = { outlineStyle: 'solid', outlineWidth: 2, outlineColor: useColours().text };

  // Left uncontrolled, so that a half-typed year is not wiped.
  useEffect(() => {
    input.current.value = value ?? '';
  }, [value]);

  function change({ target }) {
    if (isDate(target.value) && target.validity.valid) onChange(target.value);
  }

  return (
    <View style={[{ minHeight: TOUCH_TARGET }, style, isFocused && focusRing]}>
      {children}
      <input
        ref={input}
        type="date"
        aria-label={label}
        min={min ?? '1000-01-01'}
        max={max ?? '9999-12-31'}
        style={UNSEEN}
        onChange={change}
        onClick={({ target }) => target.showPicker?.()}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
      />
    </View>
  );
}
