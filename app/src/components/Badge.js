import { memo } from 'react';
import { View } from 'react-native';
import { RADIUS, ROW, SPACE, useColours } from '../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const BADGE = {
  ...ROW,
  flexShrink: 1,
  gap: SPACE.xs + 2,
  paddingVertical: 5,
  paddingHorizontal: 10,
  borderRadius: RADIUS.button,
};

/** A status, told by icon and word as well as by colour. */
export const Badge = memo(function Badge({ label, icon, tone, variant = 'label' }) {
  return (
    <View style={[BADGE, { backgroundColor: useColours()[`${tone}Tint`] }]}>
      <Icon name={icon} size={16} tone={tone} />
      <AppText variant={variant} tone={tone}>
        {label}
      </AppText>
    </View>
  );
});
