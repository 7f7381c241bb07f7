import { useState } from 'react';
import { getStation } from '../../../../rules';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FeedStatus } from '../../components/FeedStatus';
import { Header } from '../../components/Header';
import { PushesOffNotice } from '../../components/Notice';
import { ScrollingScreen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { StationPicker } from '../../components/StationPicker';
import { useTexts } from '../../contexts/ServicesContext';
import { useFavourites } from '../../contexts/useFavourites';
import { FavouriteCard, useLatestResult } from './FavouriteCard';

// One station's trouble with the network speaks for all.
function Connection({ stationId }) {
  return <FeedStatus states={[useLatestResult(getStation(stationId))]} showsSample={false} />;
}

export function FavouritesScreen() {
  const { t } = useTexts();
  const { list, status, isFollowed, toggle, reload } = useFavourites();
  const [isPicking, setPicking] = useState(false);
  const favourites = [...list].sort((a, b) => (a.addedAt + a.id < b.addedAt + b.id ? -1 : 1));
  const add = { icon: 'add', label: t('favourites.add'), onPress: () => setPicking(true) };

  return (
    <ScrollingScreen header={<Header title={t('favourites.title')} subtitle={t('favourites.subtitle')} />}>
      {status === 'loading' && <Skeleton height={110} />}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          title={t('favourites.unreadable')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {status === 'ready' && list.length === 0 && (
        <EmptyState icon="notifications" title={t('favourites.empty')} action={add} />
      )}
      {list.length > 0 && <Connection stationId={favourites[0].stationId} />}
      {list.some(({ notify }) => notify) && <PushesOffNotice />}
      {favourites.map((favourite) => (
        <FavouriteCard key={favourite.id} favourite={favourite} />
      ))}
      {list.length > 0 && <Button kind="secondary" {...add} />}
      {isPicking && (
        <StationPicker
          isChecklist
          title={t('favourites.add')}
          isChosen={isFollowed}
          onPick={toggle}
          onClose={() => setPicking(false)}
        />
      )}
    </ScrollingScreen>
  );
}
