import { useState } from 'react';
import { usePref, useServices, useTexts } from '../contexts/ServicesContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

export function DisclaimerDialog() {
  const { t } = useTexts();
  const { prefs, diagnostics } = useServices();
  const wasSeen = usePref('disclaimerSeen');
  // Closes even when the phone is too full to remember it.
  const [isClosed, setClosed] = useState(false);
  if (wasSeen || isClosed) return null;

  function accept() {
    setClosed(true);
    prefs.set('disclaimerSeen', true).catch(diagnostics.report);
  }

  return (
    <Dialog title={t('disclaimer.title')} onDismiss={() => setClosed(true)}>
      <AppText>{t('disclaimer.body')}</AppText>
      <AppText tone="secondary">{t('disclaimer.privacy')}</AppText>
      <Button label={t('disclaimer.accept')} onPress={accept} />
    </Dialog>
  );
}
