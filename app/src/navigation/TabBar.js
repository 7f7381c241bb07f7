import { View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Toast } from '../components/Toast';
import { Touchable } from '../components/Touchable';
import { useTexts } from '../contexts/ServicesContext';
import { AD_SLOT, CENTRED, RADIUS, SPACE, themedStyles } from '../styles/theme';

const ICONS = {
  Home: { active: 'home', idle: 'home-outline' },
  Results: { active: 'grid', idle: 'grid-outline' },
  Tickets: { active: 'ticket', idle: 'ticket-outline' },
  Favourites: { active: 'heart', idle: 'heart-outline' },
};

function Tab({ route, isActive, navigation }) {
  const { t } = useTexts();
  const styles = useStyles();

  function press() {
    const { defaultPrevented } = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isActive && !defaultPrevented) navigation.navigate(route.name, undefined, { merge: true });
  }

  return (
    <Touchable role="tab" aria-selected={isActive} style={styles.tab} onPress={press}>
      {route.name === 'Check' ? (
        <View style={styles.raised}>
          <Icon name="scan" size={26} tone="onBrand" />
        </View>
      ) : (
        <Icon
          name={ICONS[route.name][isActive ? 'active' : 'idle']}
          size={24}
          tone={isActive ? 'brand' : 'outline'}
        />
      )}
      <AppText variant="tab" tone={isActive ? 'accent' : 'secondary'}>
        {t(`tabs.${route.name}`)}
      </AppText>
    </Touchable>
  );
}

/** Everything under the screens. It is laid out below them, never over them. */
export function TabBar({ state, navigation, insets }) {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <View style={styles.ground}>
      <Toast />
      <View testID="ad-slot" style={styles.adSlot}>
        <AppText variant="fixed" tone="secondary">
          {t('common.advertisement')}
        </AppText>
      </View>
      <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACE.xs) }]}>
        {state.routes.map((route, place) => (
          <Tab key={route.key} route={route} isActive={place === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { backgroundColor: colours.ground },
  adSlot: { ...CENTRED, height: AD_SLOT.height, marginBottom: AD_SLOT.gap, backgroundColor: colours.well },
  bar: {
    flexDirection: 'row',
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  raised: {
    ...CENTRED,
    width: 54,
    height: 40,
    borderRadius: RADIUS.round,
    backgroundColor: colours.brand,
    boxShadow: colours.shadow,
  },
}));
