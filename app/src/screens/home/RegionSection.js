import { drawPhase, getStation, isTetBreak, numbersOf, stationsOn } from '../../../../rules';
import { Heading } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { SlideIn, useCardStyles } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { StationRow } from '../../components/StationRow';
import { links } from '../../config/links';
import { useNow, useTexts } from '../../contexts/ServicesContext';
import { useDrawStage } from '../../contexts/useDrawStage';
import { useOpenLink } from '../../contexts/useOpenLink';
import { SPACE } from '../../styles/theme';

function StationCard({ result, isOutOfDate }) {
  const { t } = useTexts();
  const openLink = useOpenLink();
  const { stage, label } = useDrawStage(result, isOutOfDate);
  return (
    <StationRow
      style={[useCardStyles().card, { padding: SPACE.m }]}
      station={getStation(result.stationId)}
      detail={stage === 'complete' ? t('draw.special') : stage !== 'drawing' && label}
      special={stage === 'complete' && numbersOf(result.prizes, 'DB')[0]}
      onPress={() => openLink(links.draw(result.stationId, result.date))}
    >
      {stage === 'drawing' && <Badge icon="radio" tone="danger" label={label} />}
    </StationRow>
  );
}

export function RegionSection({ region, date, state: { reply, trouble } }) {
  const { t } = useTexts();
  const now = useNow();
  const stations = stationsOn(region, date);
  // Before a draw the schedule says all there is to say, so nothing waits for the network.
  const isLoading = !reply && !trouble && drawPhase(region, date, now) !== 'before';
  const results = reply?.records ?? stations.map(({ id }) => ({ stationId: id, date, status: 'pending' }));

  return (
    <SlideIn style={{ gap: SPACE.s + 2 }}>
      <Heading style={{ marginLeft: SPACE.xs }}>{t(`regions.${region}`)}</Heading>
      {isTetBreak(region, date) && <Notice title={t('draw.tet')} text={t('draw.tetBody')} />}
      {results.map((result) =>
        isLoading ? (
          <Skeleton key={result.stationId} height={68} />
        ) : (
          <StationCard key={result.stationId} result={result} isOutOfDate={Boolean(trouble)} />
        ),
      )}
    </SlideIn>
  );
}
