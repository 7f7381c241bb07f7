import { addDays, drawPhase } from '../../../rules';
import { links } from '../config/links';
import { useNow, useTexts, useToday } from '../contexts/ServicesContext';
import { useOpenLink } from '../contexts/useOpenLink';
import { Button } from './Button';

/** Shown until a region's draw begins, since for most of the day its newest numbers are yesterday's. */
export function YesterdayButton({ region }) {
  const { t } = useTexts();
  const openLink = useOpenLink();
  const today = useToday();
  if (drawPhase(region, today, useNow()) !== 'before') return null;
  return (
    <Button
      kind="secondary"
      icon="calendar-outline"
      label={t('results.yesterday')}
      onPress={() => openLink(links.region(region, addDays(today, -1)))}
    />
  );
}
