import { View } from 'react-native';
import { AppText, Heading } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { links } from '../../config/links';
import { useServices, useTexts, useToday } from '../../contexts/ServicesContext';
import { useWrite } from '../../contexts/ToastContext';
import { useOpenLink } from '../../contexts/useOpenLink';
import { ROW, SPACE } from '../../styles/theme';

export function HomeHeader() {
  const { t, language, longDate } = useTexts();
  const { prefs } = useServices();
  const openLink = useOpenLink();
  const write = useWrite();
  const otherLanguage = language === 'vi' ? 'en' : 'vi';

  return (
    <Card style={{ paddingTop: SPACE.s }}>
      <View style={ROW}>
        <Heading level={1} variant="headline" style={{ flex: 1 }}>
          {t('home.title')}
        </Heading>
        <Button
          kind="quiet"
          label={otherLanguage.toUpperCase()}
          aria-label={t('home.switchLanguage')}
          onPress={() => write(prefs.set('language', otherLanguage))}
        />
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          style={{ marginRight: -SPACE.s }}
          onPress={() => openLink(links.settings)}
        />
      </View>
      <AppText tone="secondary" style={{ marginTop: -SPACE.l }}>
        {longDate(useToday())}
      </AppText>
      <Button icon="camera" label={t('home.check')} onPress={() => openLink(links.check)} />
    </Card>
  );
}
