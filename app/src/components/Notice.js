import { View } from 'react-native';
import { useServices, useServiceState, useTexts } from '../contexts/ServicesContext';
import { RADIUS, ROW, SPACE, useColours } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const BOX = { padding: SPACE.m, borderRadius: RADIUS.input };

export function Notice({ title, text, icon = 'information-circle', tone = 'wait', action }) {
  return (
    <View style={[BOX, { backgroundColor: useColours()[`${tone}Tint`] }]}>
      <View role="status" style={[ROW, { gap: SPACE.s }]}>
        <Icon name={icon} size={20} tone={tone} />
        <View style={{ flex: 1 }}>
          {title && (
            <AppText variant="strong" tone={tone}>
              {title}
            </AppText>
          )}
          <AppText tone={tone}>{text}</AppText>
        </View>
      </View>
      {action && <Button kind="quiet" tone={tone} {...action} />}
    </View>
  );
}

export function SampleNotice() {
  return <Notice icon="flask" text={useTexts().t('sample.label')} />;
}

/** A notice's action that opens the system's settings, where the platform allows that. */
export function useOpenSettingsAction() {
  const { openSettings } = useServices().device;
  const { t } = useTexts();
  return openSettings && { label: t('common.openSettings'), onPress: openSettings };
}

export function PushesOffNotice() {
  const { t } = useTexts();
  const action = useOpenSettingsAction();
  const isDenied = useServiceState('push', ({ permission }) => permission === 'denied');
  return isDenied ? <Notice icon="notifications-off" text={t('push.off')} action={action} /> : null;
}
