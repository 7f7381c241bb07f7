import { useState } from 'react';
import { Image, useWindowDimensions } from 'react-native';
import { useTexts } from '../../contexts/ServicesContext';
import { RADIUS, useColours } from '../../styles/theme';
import { Button } from '../Button';
import { Dialog } from '../Dialog';
import { Touchable } from '../Touchable';

/** The whole photo, never cropped. A tap enlarges it, to compare it with what was read. */
export function TicketPhoto({ uri, height }) {
  const { t } = useTexts();
  const { well } = useColours();
  const window = useWindowDimensions();
  const [isEnlarged, setEnlarged] = useState(false);
  const picture = (pictureHeight) => (
    <Image
      source={{ uri }}
      alt={t('check.photo')}
      resizeMode="contain"
      style={{ height: pictureHeight, borderRadius: RADIUS.input, backgroundColor: well }}
    />
  );

  return (
    <>
      <Touchable aria-label={t('check.enlarge')} onPress={() => setEnlarged(true)}>
        {picture(height)}
      </Touchable>
      {isEnlarged && (
        <Dialog title={t('check.photo')} onDismiss={() => setEnlarged(false)}>
          {picture(window.height * 0.55)}
          <Button kind="secondary" label={t('common.close')} onPress={() => setEnlarged(false)} />
        </Dialog>
      )}
    </>
  );
}
