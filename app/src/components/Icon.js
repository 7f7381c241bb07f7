import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { View } from 'react-native';
import { CENTRED, RADIUS, useColours } from '../styles/theme';

export const ICON_FONT = Ionicons.font;

/**
 * Decorative: whatever it means must also be said in text or in a label.
 * Write each `name` out in full, since a build keeps only the icons that it finds in the source.
 */
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }) {
  return <Ionicons aria-hidden name={name} size={size} color={useColours()[tone]} />;
});

export const IconTile = memo(function IconTile({ name, size = 42, tone = 'accent' }) {
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <View
      style={[
        CENTRED,
        { width: size, height: size, borderRadius: Math.max(RADIUS.tile, size / 3), backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} tone={tone === 'accent' ? 'brand' : tone} />
    </View>
  );
});
