import { SPACE } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';

export function EmptyState({ icon, title, body, action }) {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: SPACE.xl }}>
      <IconTile name={icon} size={64} />
      <AppText centred variant="section">
        {title}
      </AppText>
      {body && (
        <AppText centred tone="secondary">
          {body}
        </AppText>
      )}
      {action && <Button style={{ alignSelf: 'stretch' }} {...action} />}
    </Card>
  );
}
