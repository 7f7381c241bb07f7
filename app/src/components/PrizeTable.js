import { View } from 'react-native';
import { getStation, numbersOf, PRIZE_TABLES } from '../../../rules';
import { useTexts } from '../contexts/ServicesContext';
import { CENTRED, RADIUS, ROW, SPACE, themedStyles } from '../styles/theme';
import { AppText } from './AppText';

const DIGITS_SHOWN = { full: Infinity, last2: 2, last3: 3 };

// The Extra Special and the consolation are won on the Special's number.
const rowOf = (tier) => (tier.startsWith('G') ? tier : 'DB');

function DrawnNumber({ number, isSpecial, isHit }) {
  const { t } = useTexts();
  const styles = useStyles();
  const tone = (isHit && 'onBrand') || (isSpecial ? 'accent' : 'text');
  return (
    <AppText
      variant={isSpecial ? 'bigDigits' : 'digits'}
      tone={number ? tone : 'secondary'}
      style={[styles.number, isHit && styles.hit]}
      {...(isHit && { role: 'img', 'aria-label': t('draw.match', { number }) })}
    >
      {number ?? '…'}
      {isHit && ' ✓'}
    </AppText>
  );
}

/** A draw's numbers from the lowest tier down to the Special, with a ticket's `hits` marked. */
export function PrizeTable({ result, digitFilter = 'full', hits = [] }) {
  const { t } = useTexts();
  const styles = useStyles();
  const { tiers } = PRIZE_TABLES[getStation(result.stationId).region];

  return (
    <View>
      {tiers.map(({ tier, count }, row) => {
        const numbers = numbersOf(result.prizes, tier);
        const isSpecial = tier === 'DB';
        return (
          <View key={tier} style={[styles.row, isSpecial ? styles.special : row % 2 === 0 && styles.striped]}>
            <AppText variant="caption" tone="secondary" style={styles.tier}>
              {isSpecial ? t('tableTiers.DB') : tier}
            </AppText>
            <View style={styles.numbers}>
              {Array.from({ length: count }, (_, place) => (
                <DrawnNumber
                  key={place}
                  number={numbers[place]?.slice(-DIGITS_SHOWN[digitFilter])}
                  isSpecial={isSpecial}
                  isHit={hits.some((hit) => rowOf(hit.tier) === tier && hit.drawn === numbers[place])}
                />
              ))}
            </View>
          </View>
        );
      })}
      {result.specialCodes?.length > 0 && (
        <AppText centred variant="caption" tone="secondary" style={styles.codes}>
          {t('draw.specialCodes', { codes: result.specialCodes.join(', ') })}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { ...ROW, paddingVertical: SPACE.xs, paddingHorizontal: SPACE.s, borderRadius: RADIUS.tile },
  striped: { backgroundColor: colours.ground },
  special: { backgroundColor: colours.accentTint },
  tier: { minWidth: 50, flexShrink: 0 },
  numbers: { ...CENTRED, flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  number: { paddingHorizontal: 6 },
  hit: { overflow: 'hidden', borderRadius: SPACE.s, backgroundColor: colours.winFill },
  codes: { marginTop: SPACE.s },
}));
