import { View } from 'react-native';
import { CENTRED, RADIUS, SPACE, themedStyles } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const INKS = { segments: 'accent', chips: 'onBrand' };

/** One choice among `{ value, label }` options, drawn as `segments` or `chips`. Both wrap under large text. */
export function Choices({ look = 'segments', label, options, value, onChange }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, styles[look]]}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles[`${look}Option`], isChosen && styles[`${look}Chosen`]]}
          >
            <AppText variant="label" tone={isChosen ? INKS[look] : 'secondary'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  segments: { padding: SPACE.xs, borderRadius: RADIUS.input, backgroundColor: colours.well },
  segmentsOption: { ...CENTRED, flexGrow: 1, paddingHorizontal: 6, borderRadius: RADIUS.tile },
  segmentsChosen: { backgroundColor: colours.card, boxShadow: `0 0 0 1.5px ${colours.accent}` },
  chips: { gap: SPACE.s },
  chipsOption: {
    ...CENTRED,
    flexGrow: 1,
    paddingHorizontal: SPACE.s,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  chipsChosen: { borderColor: colours.chipFill, backgroundColor: colours.chipFill },
}));
