import { Platform, Switch, View } from 'react-native';
import { ROW, SPACE, TOUCH_TARGET, useColours } from '../styles/theme';
import { AppText } from './AppText';

export function ToggleRow({ label, spokenLabel = label, value, onChange }) {
  const { brand, outline, onBrand } = useColours();
  // The web's switch is 20 pt tall and teal unless told otherwise.
  const webLook = Platform.OS === 'web' && { activeThumbColor: onBrand, style: { height: 28, width: 52 } };
  return (
    <View style={[ROW, { flexGrow: 1, flexShrink: 1, gap: SPACE.m, minHeight: TOUCH_TARGET }]}>
      <AppText style={{ flex: 1 }}>{label}</AppText>
      <Switch
        aria-label={spokenLabel}
        value={value}
        onValueChange={onChange}
        hitSlop={SPACE.s}
        thumbColor={onBrand}
        trackColor={{ true: brand, false: outline }}
        {...webLook}
      />
    </View>
  );
}
