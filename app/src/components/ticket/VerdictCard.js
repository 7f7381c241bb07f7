import { useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { drawWindow, getStation, vietnamTime } from '../../../../rules';
import { useServices, useTexts } from '../../contexts/ServicesContext';
import { useMotion } from '../../styles/motion';
import { ROW, SPACE, themedStyles, useColours } from '../../styles/theme';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Notice, SampleNotice } from '../Notice';
import { ClaimPeriod, useIsClaimable } from './ClaimPeriod';
import { digitByDigit, DigitTiles } from './DigitTiles';
import { hasVerdict } from './outcome';
import { TicketPhoto } from './TicketPhoto';

const LOOKS = {
  lost: { icon: 'remove-circle', tone: 'secondary', title: 'verdict.lost' },
  checking: { title: 'verdict.checking' },
  upcoming: { icon: 'time', tone: 'wait', title: 'verdict.pendingUntil', body: 'verdict.upcomingBody' },
  drawing: { icon: 'radio', tone: 'wait', title: 'verdict.pendingUntil', body: 'verdict.drawingBody' },
  late: { icon: 'hourglass', tone: 'wait', title: 'draw.late', body: 'verdict.lateBody' },
  missing: { icon: 'help-circle', tone: 'danger', title: 'verdict.missing', body: 'verdict.missingBody' },
  offline: { icon: 'cloud-offline', tone: 'wait', title: 'verdict.offline', body: 'verdict.offlineBody' },
  failed: { icon: 'alert-circle', tone: 'danger', title: 'verdict.failed', body: 'verdict.failedBody' },
  sample: { icon: 'flask', tone: 'wait', title: 'sample.title', body: 'sample.body' },
};

function Win({ title, total, isCelebrated }) {
  const { device, diagnostics } = useServices();
  const { money } = useTexts();
  const motion = useMotion('celebrate');

  useEffect(() => {
    if (isCelebrated) device.celebrate().catch(diagnostics.report);
  }, [device, diagnostics, isCelebrated]);

  return (
    <>
      <Badge icon="trophy" tone="win" variant="strong" label={title} />
      <Animated.View style={isCelebrated && motion}>
        <AppText centred variant={total >= 1e9 ? 'longAmount' : 'amount'}>
          {money(total)}
        </AppText>
      </Animated.View>
    </>
  );
}

function NoWin({ title, look }) {
  const { brand } = useColours();
  return (
    <View style={[ROW, { gap: SPACE.s }]}>
      {look.icon ? (
        <Icon name={look.icon} size={28} tone={look.tone} />
      ) : (
        <ActivityIndicator aria-hidden color={brand} />
      )}
      <AppText variant="headline">{title}</AppText>
    </View>
  );
}

function Prizes({ hits, specialCodes }) {
  const { t, money, prizeName } = useTexts();
  const styles = useStyles();
  const northernSpecial = hits.find(({ upTo }) => upTo);
  const explainSpecial = ({ amount, upTo }) =>
    [
      t('verdict.northernSpecial', { amount: money(amount), upTo: money(upTo) }),
      specialCodes?.length > 0 ? t('draw.specialCodes', { codes: specialCodes.join(', ') }) : '',
    ].join(' ');

  return (
    <>
      {hits.length > 1 && (
        <View>
          {hits.map((hit, place) => (
            <View key={place} style={styles.prize}>
              <AppText>{prizeName(hit.tier)}</AppText>
              <AppText variant="strong">{money(hit.amount)}</AppText>
            </View>
          ))}
        </View>
      )}
      {northernSpecial && <Notice tone="win" icon="star" text={explainSpecial(northernSpecial)} />}
    </>
  );
}

/** The answer for one ticket, with everything that it was worked out from. `children` are its buttons. */
export function VerdictCard({ ticket, outcome, photoUri, specialCodes, children }) {
  const { t, money, prizeNames, longDate } = useTexts();
  const { speak } = useServices().device;
  const styles = useStyles();
  const isClaimable = useIsClaimable(ticket.drawDate);
  const station = getStation(ticket.stationId);
  const { start, end } = drawWindow(station.region, ticket.drawDate);
  const isWin = outcome.kind === 'won';
  const look = LOOKS[outcome.kind];
  const title = isWin
    ? t('verdict.won', { prizes: prizeNames(outcome.hits) })
    : t(look.title, { time: vietnamTime(end) });
  const draw = `${station.name} · ${longDate(ticket.drawDate)}`;

  const spoken = [
    outcome.sample && t('sample.label'),
    title,
    isWin && money(outcome.total),
    digitByDigit(ticket.number),
    draw,
  ]
    .filter(Boolean)
    .join('. ');
  const isChecking = outcome.kind === 'checking';
  useEffect(() => {
    if (!isChecking) speak(spoken);
  }, [isChecking, speak, spoken]);

  return (
    <Card style={isWin && styles.won}>
      <View role="alert" style={styles.summary}>
        {outcome.sample && (
          <View style={styles.fullWidth}>
            <SampleNotice />
          </View>
        )}
        {isWin ? (
          <Win title={title} total={outcome.total} isCelebrated={isClaimable && !outcome.sample} />
        ) : (
          <NoWin title={title} look={look} />
        )}
        <DigitTiles number={ticket.number} hits={outcome.hits} />
        <AppText centred variant="strong">
          {draw}
        </AppText>
      </View>
      {look?.body && <AppText centred>{t(look.body, { time: vietnamTime(start) })}</AppText>}
      {isWin && <Prizes hits={outcome.hits} specialCodes={specialCodes} />}
      {hasVerdict(outcome) && (
        <View style={styles.smallPrint}>
          {isWin && !outcome.sample && <ClaimPeriod centred variant="strong" drawDate={ticket.drawDate} />}
          <AppText centred variant="caption" tone="secondary">
            {isWin ? `${t('verdict.perTicket')}. ${t('verdict.confirm')}` : t('verdict.confirm')}
          </AppText>
        </View>
      )}
      {photoUri && <TicketPhoto uri={photoUri} height={130} />}
      {children}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  won: { borderColor: colours.win },
  summary: { alignItems: 'center', gap: SPACE.s },
  fullWidth: { alignSelf: 'stretch' },
  smallPrint: { gap: SPACE.xs },
  prize: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
