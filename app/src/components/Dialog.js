import { BlurView } from 'expo-blur';
import { Modal, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE, useColours } from '../styles/theme';
import { Heading } from './AppText';
import { Card } from './Card';

/** A card over the whole app, shown for as long as it is mounted. */
export function Dialog({ title, onDismiss, children }) {
  const { top, bottom } = useSafeAreaInsets();
  const centred = {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACE.l,
    paddingTop: top + SPACE.l,
    paddingBottom: bottom + SPACE.l,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <BlurView intensity={20} tint="dark" style={{ flex: 1 }}>
        <ScrollView style={{ backgroundColor: useColours().scrim }} contentContainerStyle={centred}>
          <Card style={COLUMN}>
            <Heading centred variant="headline">
              {title}
            </Heading>
            {children}
          </Card>
        </ScrollView>
      </BlurView>
    </Modal>
  );
}
