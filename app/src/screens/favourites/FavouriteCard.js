import { View } from 'react-native';
import { addDays, drawPhase, formatDate, getStation, numbersOf, recentDrawDates } from '../../../../rules';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Skeleton } from '../../components/Skeleton';
import { StationRow } from '../../components/StationRow';
import { ToggleRow } from '../../components/ToggleRow';
import { links } from '../../config/links';
import { useNow, useTexts, useToday } from '../../contexts/ServicesContext';
import { useFavourites } from '../../contexts/useFavourites';
import { useOpenLink } from '../../contexts/useOpenLink';
import { useStationResult } from '../../contexts/useReply';
import { ROW, SPACE } from '../../styles/theme';

/** The newest complete result among a station's last two draws. */
export function useLatestResult(station) {
  const today = useToday();
  const hasStarted = drawPhase(station.region, today, useNow()) !== 'before';
  const [lastDate, dateBefore] = recentDrawDates(station.id, hasStarted ? today : addDays(today, -1), 2);
  const last = useStationResult(station, lastDate);
  const needsEarlier = Boolean(last.reply) && last.result?.status !== 'complete';
  const earlier = useStationResult(station, dateBefore, { enabled: needsEarlier });
  const result = [last.result, earlier.result].find((candidate) => candidate?.status === 'complete');
  const state = needsEarlier ? earlier : last;
  return { ...state, result, date: result?.date ?? lastDate };
}

export function FavouriteCard({ favourite }) {
  const { t } = useTexts();
  const { follow, toggle } = useFavourites();
  const openLink = useOpenLink();
  const station = getStation(favourite.stationId);
  const { result, date, reply, trouble } = useLatestResult(station);
  const absence = reply ? t('favourites.noResult') : trouble && t('draw.notLoaded');

  return (
    <Card style={{ gap: SPACE.xs, padding: SPACE.m, paddingBottom: SPACE.xs }}>
      <StationRow
        station={station}
        detail={result ? formatDate(date) : absence}
        special={result && numbersOf(result.prizes, 'DB')[0]}
        onPress={() => openLink(links.draw(station.id, date))}
      >
        {!result && !absence && <Skeleton height={28} width={100} />}
      </StationRow>
      {result?.sample && (
        <AppText variant="caption" tone="wait">
          {t('sample.label')}
        </AppText>
      )}
      <View style={[ROW, { gap: SPACE.s, paddingLeft: SPACE.xs }]}>
        <ToggleRow
          label={t('favourites.notify')}
          spokenLabel={t('favourites.notifyFor', { station: station.name })}
          value={favourite.notify}
          onChange={(notify) => follow(station.id, notify)}
        />
        <IconButton
          icon="trash-outline"
          label={t('favourites.remove', { station: station.name })}
          onPress={() => toggle(station.id)}
        />
      </View>
    </Card>
  );
}
