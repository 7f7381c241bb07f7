import { View } from 'react-native';
import { vietnamTime } from '../../../../rules';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Notice, PushesOffNotice } from '../../components/Notice';
import { useTexts } from '../../contexts/ServicesContext';

/** The buttons that save a checked ticket, and then what came of it. `remindAt` offers a reminder. */
export function SaveActions({ saver, remindAt, isWaiting, isMain }) {
  const { t } = useTexts();
  const { status, save } = saver;
  const disabled = status === 'saving';

  if (status === 'savedWithoutPhoto') return <Notice text={t('check.savedWithoutPhoto')} />;
  if (status === 'saved' || status === 'alreadySaved') {
    return (
      <>
        <View aria-live="polite" style={{ alignItems: 'center' }}>
          <Badge icon="checkmark-circle" tone="win" variant="strong" label={t(`check.${status}`)} />
        </View>
        {isWaiting && <PushesOffNotice />}
      </>
    );
  }
  return (
    <>
      {status === 'failed' && <Notice tone="danger" icon="alert-circle" text={t('common.storageFailed')} />}
      {remindAt && (
        <Button
          icon="notifications"
          label={t('check.saveAndRemind', { time: vietnamTime(remindAt) })}
          disabled={disabled}
          onPress={() => save({ remind: true })}
        />
      )}
      <Button
        kind={isMain && !remindAt ? 'primary' : 'secondary'}
        icon="bookmark"
        label={t('check.save')}
        disabled={disabled}
        onPress={() => save()}
      />
    </>
  );
}
