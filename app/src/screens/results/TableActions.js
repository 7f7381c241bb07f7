import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useTexts } from '../../contexts/ServicesContext';

export function TableActions({ onShare, onSend }) {
  const { t } = useTexts();
  return (
    <View
      style={{
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-evenly',
        marginBottom: -8,
        marginTop: -4,
      }}
    >
      {onShare && (
        <Button kind="quiet" icon="share-social-outline" label={t('results.share')} onPress={onShare} />
      )}
      <Button kind="quiet" icon="chatbubble-outline" label={t('feedback.title')} onPress={onSend} />
    </View>
  );
}
