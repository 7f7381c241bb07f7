import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { CENTRED, RADIUS, SPACE, themedStyles, useColours } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `kind` is `primary` (one to a view), `secondary` or `quiet`. */
export function Button({ label, icon, kind = 'primary', tone = 'accent', style, ...props }) {
  const styles = useStyles();
  const { buttonGradient } = useColours();
  const isPrimary = kind === 'primary';
  const ink = isPrimary ? 'onBrand' : tone;
  return (
    <Touchable style={[styles.button, styles[kind], style]} {...props}>
      {isPrimary && <LinearGradient colors={buttonGradient} style={styles.gradient} />}
      {icon && <Icon name={icon} tone={ink} size={isPrimary ? 22 : 20} />}
      <AppText centred variant={isPrimary ? 'button' : 'strong'} tone={ink}>
        {label}
      </AppText>
    </Touchable>
  );
}

export function IconButton({ label, icon, tone = 'secondary', style, ...props }) {
  return (
    <Touchable aria-label={label} style={[CENTRED, style]} {...props}>
      <Icon name={icon} size={24} tone={tone} />
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  button: { ...CENTRED, flexDirection: 'row', gap: SPACE.s, borderRadius: RADIUS.button, padding: SPACE.s },
  primary: { minHeight: 54, paddingHorizontal: SPACE.m, boxShadow: colours.shadow },
  secondary: { minHeight: 48, paddingHorizontal: SPACE.m, backgroundColor: colours.accentTint },
  gradient: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.button },
}));
