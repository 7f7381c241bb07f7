import BottomSheet, { BottomSheetBackdrop, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FEEDBACK_LENGTH, feedbackLength, isFeedbackMessage } from '../../../../rules';
import { AppText, Heading } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { Field, useInputBox, useInputText } from '../../components/Field';
import { useServices, useServiceState, useTexts } from '../../contexts/ServicesContext';
import { COLUMN, RADIUS, ROW, SPACE, themedStyles } from '../../styles/theme';
import { SheetInput } from './SheetInput';

const BADGES = {
  queued: { icon: 'time', tone: 'wait' },
  sent: { icon: 'checkmark-circle', tone: 'win' },
  failed: { icon: 'alert-circle', tone: 'danger' },
};

const Backdrop = (props) => (
  <BottomSheetBackdrop
    {...props}
    accessible={false}
    accessibilityRole={null}
    accessibilityLabel={null}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
  />
);

const Background = ({ style }) => <View style={[style, useStyles().sheet]} />;

function SentMessage({ message }) {
  const { t } = useTexts();
  const { feedback, diagnostics } = useServices();
  return (
    <View aria-live="polite" style={useStyles().message}>
      <Badge {...BADGES[message.state]} label={t(`feedback.states.${message.state}`)} />
      <AppText selectable>{message.message}</AppText>
      {message.state === 'queued' && (
        <AppText variant="caption" tone="secondary">
          {t('feedback.queuedHint')}
        </AppText>
      )}
      {message.state === 'failed' && (
        <Button
          kind="quiet"
          label={t('common.retry')}
          onPress={() => feedback.retry(message.id).catch(diagnostics.report)}
        />
      )}
    </View>
  );
}

/** "Send to us". The text lives with the caller, so closing the sheet does not lose it. */
export function FeedbackSheet({ subject, text, onChangeText, onClose }) {
  const { t, longDate, count } = useTexts();
  const { feedback, diagnostics } = useServices();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const [state, setState] = useState('editing');
  const messages = useServiceState('feedback')
    .list.filter(
      ({ stationId, date, state }) => state !== 'sent' || (stationId === subject.id && date === subject.date),
    )
    .sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));

  async function send() {
    if (!isFeedbackMessage(text)) return setState('refused');
    Keyboard.dismiss();
    setState('saving');
    try {
      await feedback.submit({ stationId: subject.id, date: subject.date, message: text });
      onChangeText('');
      return setState('editing');
    } catch (error) {
      diagnostics.report(error);
      return setState('unsaved');
    }
  }

  const error =
    (state === 'refused' && !isFeedbackMessage(text) && t('feedback.length')) ||
    (state === 'unsaved' && t('common.storageFailed'));
  const counter = (
    <AppText variant="caption" tone="secondary">
      {`${count(feedbackLength(text))} / ${count(FEEDBACK_LENGTH.max)}`}
    </AppText>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('feedback.title')}
      onRequestClose={onClose}
    >
      {/* Takes a browser's first focus, which would scroll the sheet while it is still below the screen. */}
      <GestureHandlerRootView tabIndex={-1} style={styles.root}>
        <BottomSheet
          enablePanDownToClose
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          handleComponent={null}
          topInset={top}
          keyboardBlurBehavior="restore"
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          onClose={onClose}
        >
          <BottomSheetScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.l }]}
          >
            <View style={ROW}>
              <View style={styles.titles}>
                <Heading variant="headline">{t('feedback.title')}</Heading>
                <AppText tone="secondary">{`${subject.name} · ${longDate(subject.date)}`}</AppText>
              </View>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
            <Field label={t('feedback.label')} error={error} after={counter}>
              <SheetInput
                {...useInputText('body', [useInputBox({ error }), styles.input])}
                multiline
                rows={4}
                aria-label={t('feedback.label')}
                placeholder={t('feedback.hint')}
                value={text}
                onChangeText={onChangeText}
              />
            </Field>
            <Button icon="send" label={t('feedback.send')} disabled={state === 'saving'} onPress={send} />
            {messages.map((message) => (
              <SentMessage key={message.id} message={message} />
            ))}
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = themedStyles((colours) => ({
  root: { flex: 1, outlineWidth: 0 },
  sheet: {
    borderTopLeftRadius: RADIUS.header,
    borderTopRightRadius: RADIUS.header,
    backgroundColor: colours.card,
  },
  content: { ...COLUMN, gap: SPACE.m, padding: SPACE.l },
  titles: { flex: 1 },
  input: { minHeight: 110, paddingVertical: SPACE.m, textAlignVertical: 'top' },
  message: {
    alignItems: 'flex-start',
    gap: SPACE.xs,
    padding: SPACE.m,
    borderRadius: RADIUS.input,
    backgroundColor: colours.ground,
  },
}));
