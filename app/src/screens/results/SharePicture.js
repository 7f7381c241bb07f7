import { useRef } from 'react';
import { View } from 'react-native';
import { getStation, VIETLOTT_GAMES } from '../../../../rules';
import { AppText } from '../../components/AppText';
import { SampleNotice } from '../../components/Notice';
import { PrizeTable } from '../../components/PrizeTable';
import { useServices, useTexts } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { SPACE, themedStyles } from '../../styles/theme';
import { VietlottTable } from './VietlottTable';

/** The station or game that a result or Vietlott draw belongs to. */
export const subjectOf = ({ stationId, game, date }) => ({
  id: stationId ?? game,
  name: (getStation(stationId) ?? VIETLOTT_GAMES[game]).name,
  date,
});

/** Mount behind a screen to share `record` as a picture. Share sheets take no caption, so it is drawn in. */
export function SharePicture({ record, onDone }) {
  const { t, longDate } = useTexts();
  const { device, diagnostics } = useServices();
  const showToast = useShowToast();
  const styles = useStyles();
  const picture = useRef(null);
  const hasStarted = useRef(false);
  const { id, name, date } = subjectOf(record);

  async function share() {
    if (hasStarted.current) return;
    hasStarted.current = true;
    try {
      await device.sharePicture(picture.current, {
        title: `${name} ${longDate(date)}`,
        fileName: `${id}-${date}.png`,
      });
      diagnostics.count('share');
    } catch (error) {
      diagnostics.report(error);
      showToast({ text: t('results.shareFailed') });
    }
    onDone();
  }

  return (
    <View aria-hidden ref={picture} collapsable={false} style={styles.picture} onLayout={share}>
      {record.sample && <SampleNotice />}
      {record.game ? (
        <VietlottTable draw={record} />
      ) : (
        <>
          <View>
            <AppText centred variant="headline" tone="accent">
              {name}
            </AppText>
            <AppText centred>{longDate(date)}</AppText>
          </View>
          <PrizeTable result={record} />
        </>
      )}
      <AppText centred variant="caption" tone="secondary">
        {t('results.shareDisclaimer')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  picture: {
    position: 'absolute',
    top: 0,
    left: 0,
    width: '100%',
    maxWidth: 400,
    gap: SPACE.m,
    padding: SPACE.l,
    backgroundColor: colours.card,
  },
}));
