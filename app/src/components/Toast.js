import { View } from 'react-native';
import { useShowToast, useToast } from '../contexts/ToastContext';
import { RADIUS, ROW, SPACE, themedStyles, TOUCH_TARGET } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';

/** Takes its own row above the ad slot, so it covers nothing. */
export function Toast() {
  const styles = useStyles();
  const toast = useToast();
  const showToast = useShowToast();
  if (!toast) return null;

  function act() {
    showToast(null);
    toast.action.onPress();
  }

  return (
    <View role="alert" aria-live="polite" style={styles.toast}>
      <AppText tone="card" style={styles.text}>
        {toast.text}
      </AppText>
      {toast.action && <Button kind="quiet" tone="accentTint" label={toast.action.label} onPress={act} />}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  toast: {
    ...ROW,
    minHeight: TOUCH_TARGET,
    margin: SPACE.m,
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.m,
    borderRadius: RADIUS.input,
    backgroundColor: colours.text,
  },
  text: { flex: 1, paddingVertical: SPACE.s },
}));
