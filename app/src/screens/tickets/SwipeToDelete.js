import { createContext, memo, useContext, useEffect, useMemo, useRef } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTexts } from '../../contexts/ServicesContext';
import { CENTRED, RADIUS, SPACE, themedStyles } from '../../styles/theme';

// The row reaches its place past the swipeable, which would build its gestures again for each new child.
const RowContext = createContext(null);
const Row = () => useContext(RowContext);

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

const Frame = memo(function Frame(props) {
  const styles = useStyles();
  return (
    <Swipeable
      containerStyle={styles.frame}
      rightThreshold={70}
      renderRightActions={() => <Underlay />}
      {...props}
    >
      <View style={styles.cover}>
        <Row />
      </View>
    </Swipeable>
  );
});

/**
 * A list's row that a swipe deletes. `onDelete(item)` resolves to whether it went.
 * `swipedRef` is kept true while a swipe is under way.
 */
export function SwipeToDelete({ item, swipedRef, onDelete, children }) {
  const swipeable = useRef(null);
  const shown = useRef(item);

  // The list recycles rows, so the next item must not inherit an open swipe.
  useEffect(() => {
    if (swipedRef.current && shown.current.id !== item.id) {
      swipeable.current?.reset();
      swipedRef.current = false;
    }
    shown.current = item;
  }, [item, swipedRef]);

  const handlers = useMemo(
    () => ({
      onSwipeableOpenStartDrag: () => (swipedRef.current = true),
      onSwipeableClose: () => (swipedRef.current = false),
      onSwipeableWillOpen: async () => (await onDelete(shown.current)) || swipeable.current?.close(),
    }),
    [onDelete, swipedRef],
  );

  return (
    <RowContext value={children}>
      <Frame ref={swipeable} {...handlers} />
    </RowContext>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    marginHorizontal: SPACE.l,
    marginBottom: SPACE.s + 2,
    borderRadius: RADIUS.card,
    boxShadow: colours.shadow,
  },
  cover: { borderRadius: RADIUS.card, backgroundColor: colours.card },
  underlay: { ...CENTRED, width: 96, borderRadius: RADIUS.card, backgroundColor: colours.dangerFill },
}));
