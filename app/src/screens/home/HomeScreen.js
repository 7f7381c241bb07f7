import { LinearGradient } from 'expo-linear-gradient';
import { RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { REGIONS } from '../../../../rules';
import { Button } from '../../components/Button';
import { FeedStatus } from '../../components/FeedStatus';
import { CONTENT, Screen, usePullToRefresh } from '../../components/Screen';
import { YesterdayButton } from '../../components/YesterdayButton';
import { useTexts, useToday } from '../../contexts/ServicesContext';
import { useReply } from '../../contexts/useReply';
import { useColours } from '../../styles/theme';
import { HomeHeader } from './HomeHeader';
import { RegionSection } from './RegionSection';

const GLOW = { position: 'absolute', top: 0, left: 0, right: 0, height: 260 };

export function HomeScreen() {
  const { t } = useTexts();
  const { brand, ground } = useColours();
  const { top } = useSafeAreaInsets();
  const today = useToday();
  const states = [useReply('S', today), useReply('C', today), useReply('N', today)];
  const pull = usePullToRefresh(() => Promise.all(states.map(({ refresh }) => refresh())));

  return (
    <Screen header={<View style={{ height: top, backgroundColor: brand }} />}>
      <ScrollView refreshControl={<RefreshControl {...pull} />}>
        <LinearGradient colors={[brand, ground]} style={GLOW} />
        <View style={CONTENT}>
          <HomeHeader />
          <FeedStatus states={states} />
          <YesterdayButton region="S" />
          {REGIONS.map((region, place) => (
            <RegionSection key={region} region={region} date={today} state={states[place]} />
          ))}
          <Button
            kind="quiet"
            icon="refresh"
            label={t('common.refresh')}
            disabled={pull.refreshing}
            onPress={pull.onRefresh}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
