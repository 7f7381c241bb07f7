import { memo, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { drawWindow, getStation, vietnamTime } from '../../../../rules';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useCardStyles } from '../../components/Card';
import { Icon, IconTile } from '../../components/Icon';
import { ClaimPeriod } from '../../components/ticket/ClaimPeriod';
import { Touchable } from '../../components/Touchable';
import { useNow, useTexts } from '../../contexts/ServicesContext';
import { CENTRED, RADIUS, ROW, SPACE, themedStyles } from '../../styles/theme';

const BADGES = {
  pending: { icon: 'time', tone: 'wait' },
  won: { icon: 'trophy', tone: 'win' },
  lost: { icon: 'remove-circle', tone: 'secondary' },
  error: { icon: 'alert-circle', tone: 'danger' },
};

function Details({ ticket }) {
  const { t, money, prizeNames } = useTexts();
  const now = useNow();
  const { name, region } = getStation(ticket.stationId);
  const { end } = drawWindow(region, ticket.drawDate);
  const isWon = ticket.status === 'won';
  const notes = [
    name,
    isWon && prizeNames(ticket.hits),
    ticket.status === 'pending' && now < end && t('tickets.until', { time: vietnamTime(end) }),
    ticket.status === 'error' && t('tickets.noResult'),
  ];
  return (
    <>
      <AppText variant="caption" tone="secondary">
        {notes.filter(Boolean).join(' · ')}
      </AppText>
      {isWon && (
        <AppText variant="section" tone="win">
          {money(ticket.prizeAmount)}
        </AppText>
      )}
      {isWon && !ticket.sample && <ClaimPeriod variant="caption" drawDate={ticket.drawDate} />}
      {ticket.sample && (
        <AppText variant="caption" tone="wait">
          {t('sample.label')}
        </AppText>
      )}
    </>
  );
}

function Underlay() {
  const { t } = useTexts();
  return (
    <View aria-hidden style={useStyles().underlay}>
      <Icon name="trash" tone="onBrand" />
      <AppText variant="fixed" tone="onBrand">
        {t('tickets.delete')}
      </AppText>
    </View>
  );
}

const renderUnderlay = () => <Underlay />;

export const TicketRow = memo(function TicketRow({ ticket, onOpen, onDelete }) {
  const { t } = useTexts();
  const styles = useStyles();
  const swipeable = useRef(null);
  const isSwiped = useRef(false);
  const shown = useRef(ticket);

  // The list recycles rows, so the next ticket must not inherit an open swipe.
  useEffect(() => {
    if (isSwiped.current && shown.current.id !== ticket.id) {
      swipeable.current?.reset();
      isSwiped.current = false;
    }
    shown.current = ticket;
  }, [ticket]);

  // The same for every ticket: new handlers would make each recycled row build its gestures again.
  const swipeHandlers = useMemo(
    () => ({
      onSwipeableOpenStartDrag: () => (isSwiped.current = true),
      onSwipeableClose: () => (isSwiped.current = false),
      onSwipeableWillOpen: async () => (await onDelete(shown.current)) || swipeable.current?.close(),
    }),
    [onDelete],
  );

  return (
    <Swipeable
      ref={swipeable}
      containerStyle={styles.container}
      rightThreshold={70}
      renderRightActions={renderUnderlay}
      {...swipeHandlers}
    >
      <View style={styles.cover}>
        <Touchable
          style={[useCardStyles().card, styles.row]}
          accessibilityActions={[{ name: 'delete', label: t('tickets.deleteTicket') }]}
          onAccessibilityAction={() => onDelete(ticket)}
          // A mouse that ends a swipe also clicks.
          onPress={() => isSwiped.current || onOpen(ticket)}
        >
          <IconTile name="ticket" />
          <View style={styles.text}>
            <View style={styles.firstLine}>
              <AppText variant="digits" style={styles.number}>
                {ticket.number}
              </AppText>
              <Badge {...BADGES[ticket.status]} label={t(`tickets.status.${ticket.status}`)} />
            </View>
            <Details ticket={ticket} />
          </View>
        </Touchable>
      </View>
    </Swipeable>
  );
});

const useStyles = themedStyles((colours) => ({
  container: {
    marginHorizontal: SPACE.l,
    marginBottom: SPACE.s + 2,
    borderRadius: RADIUS.card,
    boxShadow: colours.shadow,
  },
  cover: { borderRadius: RADIUS.card, backgroundColor: colours.card },
  row: { ...ROW, padding: SPACE.m, boxShadow: 'none' },
  text: { flex: 1, gap: 2 },
  firstLine: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.s },
  number: { letterSpacing: 1 },
  underlay: { ...CENTRED, width: 96, borderRadius: RADIUS.card, backgroundColor: colours.dangerFill },
}));
