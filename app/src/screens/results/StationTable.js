import { View } from 'react-native';
import { getStation } from '../../../../rules';
import { Heading } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { PushesOffNotice } from '../../components/Notice';
import { PrizeTable } from '../../components/PrizeTable';
import { usePref, useTexts } from '../../contexts/ServicesContext';
import { useDrawStage } from '../../contexts/useDrawStage';
import { useFavourites } from '../../contexts/useFavourites';
import { ROW, SPACE } from '../../styles/theme';
import { TableActions } from './TableActions';

const BADGES = {
  upcoming: { icon: 'time', tone: 'secondary' },
  drawing: { icon: 'radio', tone: 'danger' },
  late: { icon: 'hourglass', tone: 'wait' },
  missing: { icon: 'help-circle', tone: 'wait' },
};

export function StationTable({ result, isOutOfDate, onShare, onSend }) {
  const { t } = useTexts();
  const { isFollowed, toggle } = useFavourites();
  const digitFilter = usePref('digitFilter');
  const { stage, label } = useDrawStage(result, isOutOfDate);
  const { id, name } = getStation(result.stationId);
  const hasNumbers = result.status !== 'pending';

  return (
    <Card style={{ gap: SPACE.s, paddingTop: SPACE.s }}>
      <View style={ROW}>
        <Heading style={{ flex: 1 }}>{name}</Heading>
        <IconButton
          role="switch"
          aria-checked={isFollowed(id)}
          icon={isFollowed(id) ? 'notifications' : 'notifications-outline'}
          tone={isFollowed(id) ? 'brand' : 'secondary'}
          label={t('results.follow', { station: name })}
          style={{ marginRight: -SPACE.s }}
          onPress={() => toggle(id)}
        />
      </View>
      {isFollowed(id) && <PushesOffNotice />}
      {label && (
        <View style={ROW}>
          <Badge {...BADGES[stage]} label={label} />
        </View>
      )}
      {(hasNumbers || stage === 'drawing') && <PrizeTable result={result} digitFilter={digitFilter} />}
      <TableActions onShare={hasNumbers && onShare} onSend={onSend} />
    </Card>
  );
}
