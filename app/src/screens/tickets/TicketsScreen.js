import { FlashList } from '@shopify/flash-list';
import { useCallback, useMemo } from 'react';
import { View } from 'react-native';
import { Heading } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice, PushesOffNotice } from '../../components/Notice';
import { CONTENT, Screen, usePullToRefresh } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { links } from '../../config/links';
import { usePref, useServices, useServiceState, useTexts, useToday } from '../../contexts/ServicesContext';
import { useDeleteTicket } from '../../contexts/useDeleteTicket';
import { useOpenLink } from '../../contexts/useOpenLink';
import { useIsOnline } from '../../contexts/useReply';
import { SPACE } from '../../styles/theme';
import { TicketRow } from './TicketRow';

const isDateHeading = (item) => typeof item === 'string';

/** The tickets, newest draw first, each date standing before its own. */
function withDateHeadings(tickets) {
  const order = ({ drawDate, createdAt, id }) => drawDate + createdAt + id;
  const sorted = [...tickets].sort((a, b) => (order(a) < order(b) ? 1 : -1));
  return sorted.flatMap((ticket, place) =>
    ticket.drawDate === sorted[place - 1]?.drawDate ? [ticket] : [ticket.drawDate, ticket],
  );
}

function DateHeading({ date }) {
  const { t, longDate } = useTexts();
  const prefix = date === useToday() ? `${t('common.today')} · ` : '';
  return (
    <Heading style={{ marginHorizontal: SPACE.l + SPACE.xs, marginVertical: SPACE.s }}>
      {prefix + longDate(date)}
    </Heading>
  );
}

function Notices() {
  const { t } = useTexts();
  const { list, damaged, writeFailed } = useServiceState('tickets');
  const isOnline = useIsOnline();
  const wantsNotifications = usePref('notifyTickets');
  const hasPending = list.some(({ status }) => status === 'pending');
  return (
    <View style={{ gap: SPACE.s, paddingHorizontal: SPACE.l, paddingTop: SPACE.s }}>
      {writeFailed && <Notice tone="danger" icon="alert-circle" text={t('common.storageFailed')} />}
      {damaged > 0 && (
        <Notice tone="danger" icon="alert-circle" text={t('tickets.damaged', { total: damaged })} />
      )}
      {hasPending && !isOnline && <Notice icon="cloud-offline" text={t('tickets.offline')} />}
      {hasPending && wantsNotifications && <PushesOffNotice />}
    </View>
  );
}

function NoTickets({ status }) {
  const { t } = useTexts();
  const { tickets, diagnostics } = useServices();
  const openLink = useOpenLink();
  if (status === 'loading') return <Skeleton height={76} />;
  if (status === 'failed') {
    const retry = { label: t('common.retry'), onPress: () => tickets.reload().catch(diagnostics.report) };
    return (
      <EmptyState
        icon="alert-circle"
        title={t('tickets.unreadableTitle')}
        body={t('tickets.unreadableBody')}
        action={retry}
      />
    );
  }
  const check = { label: t('home.check'), icon: 'camera', onPress: () => openLink(links.check) };
  return (
    <EmptyState icon="ticket" title={t('tickets.emptyTitle')} body={t('tickets.emptyBody')} action={check} />
  );
}

export function TicketsScreen({ navigation }) {
  const { t } = useTexts();
  const { checker } = useServices();
  const { list, status } = useServiceState('tickets');
  const items = useMemo(() => withDateHeadings(list), [list]);
  const deleteTicket = useDeleteTicket();
  const openTicket = useCallback(({ id }) => navigation.navigate('Ticket', { id }), [navigation]);
  const renderItem = useCallback(
    ({ item }) =>
      isDateHeading(item) ? (
        <DateHeading date={item} />
      ) : (
        <TicketRow ticket={item} onOpen={openTicket} onDelete={deleteTicket} />
      ),
    [deleteTicket, openTicket],
  );

  return (
    <Screen header={<Header title={t('tickets.title')} subtitle={t('tickets.subtitle')} />}>
      <FlashList
        {...usePullToRefresh(checker.run)}
        data={items}
        // A fling then recycles rows a few at a time, far enough ahead to leave no gap.
        scrollEventThrottle={50}
        drawDistance={500}
        renderItem={renderItem}
        keyExtractor={(item) => item.id ?? item}
        getItemType={(item) => item.status ?? 'date'}
        // Otherwise a ticket added at the top would be scrolled out of sight.
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={Notices}
        ListEmptyComponent={
          <View style={[CONTENT, { paddingTop: SPACE.s }]}>
            <NoTickets status={status} />
          </View>
        }
      />
    </Screen>
  );
}
