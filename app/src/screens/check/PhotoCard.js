import { ActivityIndicator, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice, useOpenSettingsAction } from '../../components/Notice';
import { TicketPhoto } from '../../components/ticket/TicketPhoto';
import { useTexts } from '../../contexts/ServicesContext';
import { ROW, SPACE, useColours } from '../../styles/theme';

const WORTH_RETRYING = ['offline', 'timeout', 'busy', 'refused', 'cancelled'];

export const isScanning = (scan) => scan?.step === 'sending' || scan?.step === 'reading';

function Progress({ scan, onCancel }) {
  const { t } = useTexts();
  const percent = scan.step === 'sending' && scan.sent > 0 ? ` ${Math.round(scan.sent * 100)}%` : '';
  const label = t(`check.${scan.step}`);
  return (
    <View style={[ROW, { gap: SPACE.s }]}>
      <ActivityIndicator aria-label={label} color={useColours().brand} />
      <AppText variant="strong" style={{ flex: 1 }}>
        {label + percent}
      </AppText>
      <Button kind="quiet" label={t('common.cancel')} onPress={onCancel} />
    </View>
  );
}

function ScanNotice({ scan, onReadAgain }) {
  const { t } = useTexts();
  const openSettings = useOpenSettingsAction();
  if (scan.step === 'read') return <Notice icon="eye" text={t('check.confirm')} />;
  if (scan.step === 'denied') {
    return (
      <Notice
        icon="camera"
        title={t('check.deniedTitle')}
        text={t('check.deniedBody')}
        action={openSettings}
      />
    );
  }
  const retry = onReadAgain &&
    WORTH_RETRYING.includes(scan.failure) && { label: t('check.readAgain'), onPress: onReadAgain };
  return <Notice icon="alert-circle" text={t(`check.failures.${scan.failure}`)} action={retry} />;
}

/** The way in by photo: its two buttons, the picture once there is one, and what became of reading it. */
export function PhotoCard({ photo, scan, scanner }) {
  const { t } = useTexts();
  const grow = { flexGrow: 1 };
  return (
    <Card>
      {photo && <TicketPhoto uri={photo.uri} height={170} />}
      {isScanning(scan) ? (
        <Progress scan={scan} onCancel={scanner.cancel} />
      ) : (
        <>
          {scan && <ScanNotice scan={scan} onReadAgain={photo && (() => scanner.readAgain(photo))} />}
          <View style={{ flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s }}>
            <Button
              kind={photo ? 'secondary' : 'primary'}
              icon="camera"
              label={t('check.camera')}
              style={grow}
              onPress={() => scanner.scan('camera')}
            />
            <Button
              kind="secondary"
              icon="images"
              label={t('check.library')}
              style={grow}
              onPress={() => scanner.scan('library')}
            />
          </View>
        </>
      )}
    </Card>
  );
}
