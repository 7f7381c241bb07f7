import { View } from 'react-native';
import { Button } from '../../components/Button';
import { useTexts } from '../../contexts/ServicesContext';
import { ROW, SPACE } from '../../styles/theme';

const ACTIONS = {
  ...ROW,
  flexWrap: 'wrap',
  justifyContent: 'space-evenly',
  marginTop: -SPACE.xs,
  marginBottom: -SPACE.s,
};

export function TableActions({ onShare, onSend }) {
  const { t } = useTexts();
  return (
    <View style={ACTIONS}>
      {onShare && (
        <Button kind="quiet" icon="share-social-outline" label={t('results.share')} onPress={onShare} />
      )}
      <Button kind="quiet" icon="chatbubble-outline" label={t('feedback.title')} onPress={onSend} />
    </View>
  );
}
