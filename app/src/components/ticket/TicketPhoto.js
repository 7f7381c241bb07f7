import { useEffect, useRef, useState } from 'react';
import { Image, ScrollView, useWindowDimensions } from 'react-native';
import { useServices, useTexts } from '../../contexts/ServicesContext';
import { RADIUS, useColours } from '../../styles/theme';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Touchable } from '../Touchable';

function Photo({ uri, size }) {
  const { t } = useTexts();
  const frame = { borderRadius: RADIUS.input, backgroundColor: useColours().well };
  return (
    <Image
      source={{ uri }}
      accessible
      aria-label={t('check.photo')}
      resizeMode="contain"
      style={[frame, size]}
    />
  );
}

// A ticket is wider than it is tall, so it grows only by running past the sides of the screen.
function EnlargedPhoto({ uri }) {
  const { t } = useTexts();
  const { diagnostics } = useServices();
  const window = useWindowDimensions();
  const scroll = useRef(null);
  const [aspect, setAspect] = useState(1);
  const [frameWidth, setFrameWidth] = useState(0);
  const width = Math.max(frameWidth, Math.min(window.height * 0.55 * aspect, frameWidth * 2));

  useEffect(() => {
    Image.getSize(uri, (wide, tall) => setAspect(wide / tall), diagnostics.report);
  }, [diagnostics, uri]);

  return (
    <>
      <ScrollView
        horizontal
        persistentScrollbar
        ref={scroll}
        tabIndex={0}
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        onContentSizeChange={() => scroll.current?.scrollTo({ x: (width - frameWidth) / 2, animated: false })}
      >
        <Photo uri={uri} size={{ width, height: width / aspect }} />
      </ScrollView>
      {width > frameWidth && (
        <AppText centred tone="secondary">
          {t('check.slide')}
        </AppText>
      )}
    </>
  );
}

/** The whole photo, never cropped. A tap enlarges it, to compare it with what was read. */
export function TicketPhoto({ uri, height }) {
  const { t } = useTexts();
  const [isEnlarged, setEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label={t('check.enlarge')} onPress={() => setEnlarged(true)}>
        <Photo uri={uri} size={{ height }} />
      </Touchable>
      {isEnlarged && (
        <Dialog title={t('check.photo')} onDismiss={() => setEnlarged(false)}>
          <EnlargedPhoto uri={uri} />
          <Button kind="secondary" label={t('common.close')} onPress={() => setEnlarged(false)} />
        </Dialog>
      )}
    </>
  );
}
