import { View } from 'react-native';
import { ROW, SPACE } from '../styles/theme';
import { AppText } from './AppText';
import { IconTile } from './Icon';
import { Touchable } from './Touchable';

const WRAPPING = { ...ROW, flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.s };

/** A station with a line under its name and, if drawn, its special prize. */
export function StationRow({ station, detail, special, style, onPress, children }) {
  return (
    <Touchable style={[style, ROW, { gap: SPACE.m }]} onPress={onPress}>
      <IconTile name="location" />
      <View style={WRAPPING}>
        <View style={{ flexShrink: 1 }}>
          <AppText variant="strong">{station.name}</AppText>
          {detail && (
            <AppText variant="caption" tone="secondary">
              {detail}
            </AppText>
          )}
        </View>
        {special && (
          <AppText variant="bigDigits" tone="brand">
            {special}
          </AppText>
        )}
        {children}
      </View>
    </Touchable>
  );
}
