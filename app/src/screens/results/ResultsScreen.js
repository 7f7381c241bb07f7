import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { drawsOn, findStation, isDate, isTetBreak, recentDrawDates, REGIONS } from '../../../../rules';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { EmptyState } from '../../components/EmptyState';
import { FeedStatus } from '../../components/FeedStatus';
import { Header } from '../../components/Header';
import { CONTENT, Screen, usePullToRefresh } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { YesterdayButton } from '../../components/YesterdayButton';
import { usePref, useServices, useTexts, useToday } from '../../contexts/ServicesContext';
import { useWrite } from '../../contexts/ToastContext';
import { useReply } from '../../contexts/useReply';
import { SPACE } from '../../styles/theme';
import { DateStepper } from './DateStepper';
import { FeedbackSheet } from './FeedbackSheet';
import { SharePicture, subjectOf } from './SharePicture';
import { StationTable } from './StationTable';
import { TableActions } from './TableActions';
import { VietlottTable } from './VietlottTable';

const SELECTABLE = [...REGIONS, 'V'];
const ITEM = { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m };

/** What a link's parameters ask for. Anything unknown falls back to today in the South. */
function selectionOf(params, today) {
  const station = findStation(String(params.station));
  const region = station?.region ?? (SELECTABLE.includes(params.region) ? params.region : 'S');
  const latest = station ? recentDrawDates(station.id, today, 1)[0] : today;
  return { station, region, date: isDate(params.date) ? params.date : latest };
}

function DigitFilter() {
  const { t } = useTexts();
  const { prefs } = useServices();
  const write = useWrite();
  return (
    <Choices
      look="chips"
      label={t('results.digits')}
      options={['full', 'last2', 'last3'].map((value) => ({ value, label: t(`results.filters.${value}`) }))}
      value={usePref('digitFilter')}
      onChange={(value) => write(prefs.set('digitFilter', value))}
    />
  );
}

function NothingToShow({ station, region, date, state }) {
  const { t } = useTexts();
  if (isTetBreak(region, date))
    return <EmptyState icon="sparkles" title={t('draw.tet')} body={t('draw.tetBody')} />;
  if (station && !drawsOn(station.id, date)) {
    return <EmptyState icon="calendar" title={t('results.notThatDay', { station: station.name })} />;
  }
  if (state.reply)
    return <EmptyState icon="calendar" title={t('vietlott.emptyTitle')} body={t('vietlott.emptyBody')} />;
  return state.trouble ? null : <Skeleton height={420} />;
}

export function ResultsScreen({ route, navigation }) {
  const { t } = useTexts();
  const today = useToday();
  const selection = selectionOf(route.params ?? {}, today);
  const { station, region, date } = selection;
  const state = useReply(region, date);
  const records = (state.reply?.records ?? []).filter(
    ({ stationId }) => !station || stationId === station.id,
  );
  const [shared, setShared] = useState(null);
  const [reported, setReported] = useState(null);
  const [feedbackText, setFeedbackText] = useState('');
  const select = (change) =>
    navigation.setParams({ region, date: route.params?.date, station: undefined, ...change });

  function renderRecord({ item }) {
    // Each tap starts anew, since a share sheet may never answer.
    const onShare = () => setShared((last) => ({ record: item, tap: (last?.tap ?? 0) + 1 }));
    const actions = { onShare, onSend: () => setReported(subjectOf(item)) };
    return (
      <View style={ITEM}>
        {item.game ? (
          <Card>
            <VietlottTable draw={item} />
            <TableActions {...actions} />
          </Card>
        ) : (
          <StationTable result={item} isOutOfDate={Boolean(state.trouble)} {...actions} />
        )}
      </View>
    );
  }

  const header = (
    <Header title={t('results.title')}>
      <DateStepper date={date} onChange={(next) => select({ date: next })} />
    </Header>
  );
  const controls = (
    <View style={[CONTENT, { paddingVertical: SPACE.m }]}>
      <Choices
        label={t('form.region')}
        options={SELECTABLE.map((value) => ({ value, label: t(`shortRegions.${value}`) }))}
        value={region}
        onChange={(next) => select({ region: next })}
      />
      {region !== 'V' && <DigitFilter />}
      <FeedStatus states={[state]} />
      {region !== 'V' && date === today && !station && <YesterdayButton region={region} />}
      {records.length === 0 && <NothingToShow {...selection} state={state} />}
    </View>
  );
  const allStations = station && (
    <View style={ITEM}>
      <Button kind="secondary" label={t('results.allStations')} onPress={() => select({ date })} />
    </View>
  );

  return (
    <>
      {shared && <SharePicture key={shared.tap} record={shared.record} onDone={() => setShared(null)} />}
      <Screen header={header}>
        <FlashList
          {...usePullToRefresh(state.refresh)}
          data={records}
          renderItem={renderRecord}
          keyExtractor={({ stationId, game }) => stationId ?? game}
          // A day has four tables at most, so all are drawn and none pops in.
          drawDistance={2000}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={controls}
          ListFooterComponent={allStations}
        />
      </Screen>
      {reported && (
        <FeedbackSheet
          subject={reported}
          text={feedbackText}
          onChangeText={setFeedbackText}
          onClose={() => setReported(null)}
        />
      )}
    </>
  );
}
