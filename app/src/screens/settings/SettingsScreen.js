import { AppText, Heading } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Choices } from '../../components/Choices';
import { Header } from '../../components/Header';
import { PushesOffNotice } from '../../components/Notice';
import { ScrollingScreen } from '../../components/Screen';
import { ToggleRow } from '../../components/ToggleRow';
import { useServices, useServiceState, useTexts } from '../../contexts/ServicesContext';
import { useWrite } from '../../contexts/ToastContext';
import { LANGUAGES } from '../../locales';

export function SettingsScreen({ navigation }) {
  const { t } = useTexts();
  const { prefs, checker, device } = useServices();
  const { notifyTickets, language, diagnostics } = useServiceState('prefs');
  const write = useWrite();

  // The reminders that are already set follow the toggle and the language.
  const setter = (name) => async (value) => (await write(prefs.set(name, value))) && checker.syncReminders();

  return (
    <ScrollingScreen header={<Header title={t('settings.title')} onBack={() => navigation.popTo('Today')} />}>
      <Card>
        <ToggleRow
          label={t('settings.notifyTickets')}
          value={notifyTickets}
          onChange={setter('notifyTickets')}
        />
        {notifyTickets && <PushesOffNotice />}
      </Card>
      <Card>
        <Heading>{t('settings.language')}</Heading>
        <Choices
          label={t('settings.language')}
          options={Object.entries(LANGUAGES).map(([value, label]) => ({ value, label }))}
          value={language}
          onChange={setter('language')}
        />
      </Card>
      <Card>
        <ToggleRow label={t('settings.diagnostics')} value={diagnostics} onChange={setter('diagnostics')} />
        <AppText tone="secondary">{t('settings.diagnosticsBody')}</AppText>
      </Card>
      <Card>
        <Heading>{t('disclaimer.title')}</Heading>
        <AppText>{t('disclaimer.body')}</AppText>
      </Card>
      <AppText centred variant="caption" tone="secondary">
        {t('settings.version', { version: device.appVersion })}
      </AppText>
    </ScrollingScreen>
  );
}
