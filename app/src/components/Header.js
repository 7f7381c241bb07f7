import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTexts } from '../contexts/ServicesContext';
import { RADIUS, ROW, SPACE, TOUCH_TARGET, useColours } from '../styles/theme';
import { AppText, Heading } from './AppText';
import { IconButton } from './Button';

const SHAPE = {
  paddingHorizontal: SPACE.s,
  borderBottomLeftRadius: RADIUS.header,
  borderBottomRightRadius: RADIUS.header,
};

/** The curved header. `overlap` leaves room for something to be pulled up over its lower edge. */
export function Header({ title, subtitle, onBack, overlap = 0, children }) {
  const { t } = useTexts();
  const { top } = useSafeAreaInsets();
  const spacing = {
    paddingTop: top + SPACE.m,
    paddingBottom: (children ? SPACE.xs : SPACE.l) + overlap,
    marginBottom: -overlap,
  };
  return (
    <LinearGradient colors={useColours().headerGradient} style={[SHAPE, spacing]}>
      <View style={ROW}>
        {onBack && <IconButton icon="arrow-back" tone="onBrand" label={t('common.back')} onPress={onBack} />}
        <Heading
          centred
          level={1}
          variant="title"
          tone="onBrand"
          style={{ flex: 1, marginRight: onBack ? TOUCH_TARGET : 0 }}
        >
          {title}
        </Heading>
      </View>
      {subtitle && (
        <AppText centred variant="subtitle" tone="onBrand">
          {subtitle}
        </AppText>
      )}
      {children}
    </LinearGradient>
  );
}
