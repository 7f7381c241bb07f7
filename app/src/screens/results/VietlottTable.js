import { View } from 'react-native';
import { VIETLOTT_GAMES } from '../../../../rules';
import { AppText, Heading } from '../../components/AppText';
import { useTexts } from '../../contexts/ServicesContext';
import { CENTRED, RADIUS, ROW, SPACE, themedStyles } from '../../styles/theme';

function Ball({ number, isBonus }) {
  const styles = useStyles();
  return (
    <View style={[styles.ball, isBonus && styles.bonusBall]}>
      <AppText variant="digits" tone={isBonus ? 'wait' : 'onBrand'}>
        {String(number).padStart(2, '0')}
      </AppText>
    </View>
  );
}

export function VietlottTable({ draw }) {
  const { t, money, count, longDate } = useTexts();
  const styles = useStyles();
  const { name, hasBonus } = VIETLOTT_GAMES[draw.game];
  const jackpots = hasBonus
    ? { jackpot1: draw.jackpot1, jackpot2: draw.jackpot2 }
    : { jackpot: draw.jackpot1 };

  return (
    <View style={styles.table}>
      <View>
        <Heading>{name}</Heading>
        <AppText variant="caption" tone="secondary">
          {t('vietlott.drawNo', { drawNo: draw.drawNo, date: longDate(draw.date) })}
        </AppText>
      </View>
      <View style={styles.balls}>
        {draw.numbers.map((number) => (
          <Ball key={number} number={number} />
        ))}
      </View>
      {draw.bonus != null && (
        <View style={styles.balls}>
          <AppText tone="secondary">{t('vietlott.bonus')}</AppText>
          <Ball isBonus number={draw.bonus} />
        </View>
      )}
      {Object.entries(jackpots).map(([key, amount]) => (
        <View key={key} style={[styles.line, styles.jackpot]}>
          <AppText>{t(`vietlott.${key}`)}</AppText>
          <AppText variant="section" tone="accent">
            {amount == null ? '–' : money(amount)}
          </AppText>
        </View>
      ))}
      <View style={styles.line}>
        {['prize', 'winners'].map((column) => (
          <AppText key={column} variant="label" tone="secondary">
            {t(`vietlott.${column}`)}
          </AppText>
        ))}
      </View>
      {draw.tiers.map((tier) => (
        <View key={tier.name} style={[styles.line, styles.tier]}>
          <View style={styles.tierName}>
            <AppText>{t('vietlott.tiers')[tier.name] ?? tier.name}</AppText>
            <AppText variant="caption" tone="secondary">
              {money(tier.amount)}
            </AppText>
          </View>
          <AppText variant="digits">{count(tier.winners)}</AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  table: { gap: SPACE.s },
  balls: { ...CENTRED, flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  ball: {
    ...CENTRED,
    minWidth: 39,
    minHeight: 39,
    padding: 3,
    borderRadius: RADIUS.round,
    backgroundColor: colours.chipFill,
  },
  bonusBall: {
    marginLeft: SPACE.xs,
    borderWidth: 2,
    borderColor: colours.wait,
    backgroundColor: colours.waitTint,
  },
  line: {
    ...ROW,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.s,
  },
  jackpot: { paddingVertical: SPACE.s, borderRadius: RADIUS.tile, backgroundColor: colours.accentTint },
  tier: { paddingTop: SPACE.s, borderTopWidth: 1, borderColor: colours.line },
  tierName: { flexShrink: 1 },
}));
