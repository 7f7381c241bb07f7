import { View } from 'react-native';
import { useTexts } from '../../contexts/ServicesContext';
import { CENTRED, RADIUS, themedStyles } from '../../styles/theme';
import { AppText } from '../AppText';

/** Spaced, so that a screen reader says digits and not "one hundred and twenty-three thousand". */
export const digitByDigit = (number) => [...number].join(' ');

export function DigitTiles({ number, hits }) {
  const { t } = useTexts();
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={t('verdict.ticketNumber', { digits: digitByDigit(number) })}
      style={styles.tiles}
    >
      {[...number].map((digit, position) => {
        const isMatched = hits.some(({ matched }) => matched.includes(position));
        return (
          <View key={position} style={[styles.tile, isMatched && styles.matched]}>
            <AppText variant="bigDigits" tone={isMatched ? 'onBrand' : 'text'}>
              {digit}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  tiles: { flexDirection: 'row', justifyContent: 'center', alignSelf: 'stretch', gap: 6 },
  tile: {
    ...CENTRED,
    flex: 1,
    maxWidth: 46,
    minHeight: 52,
    borderRadius: RADIUS.tile,
    backgroundColor: colours.well,
  },
  matched: { backgroundColor: colours.winFill },
}));
