import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { drawWindow, getStation, vietnamTime } from '../../../../rules';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { useCardStyles } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ClaimPeriod } from '../../components/ticket/ClaimPeriod';
import { Touchable } from '../../components/Touchable';
import { useNow, useTexts } from '../../contexts/ServicesContext';
import { ROW, SPACE } from '../../styles/theme';
import { SwipeToDelete } from './SwipeToDelete';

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

export const TicketRow = memo(function TicketRow({ ticket, onOpen, onDelete }) {
  const { t } = useTexts();
  const { card } = useCardStyles();
  const isSwiped = useRef(false);
  return (
    <SwipeToDelete item={ticket} swipedRef={isSwiped} onDelete={onDelete}>
      <Touchable
        style={[card, styles.row]}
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
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  row: { ...ROW, padding: SPACE.m, boxShadow: 'none' },
  text: { flex: 1, gap: 2 },
  firstLine: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.s },
  number: { letterSpacing: 1 },
});
