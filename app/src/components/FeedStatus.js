import { formatDate, vietnamDate, vietnamTime } from '../../../rules';
import { useTexts, useToday } from '../contexts/ServicesContext';
import { EmptyState } from './EmptyState';
import { Notice, SampleNotice } from './Notice';

const ICONS = { offline: 'cloud-offline', failed: 'alert-circle' };

/** Says whatever must be known about the results on a screen: sample, saved earlier, or not there at all. */
export function FeedStatus({ states, showsSample = true }) {
  const { t } = useTexts();
  const today = useToday();
  const troubled = states.filter(({ trouble }) => trouble);
  const trouble = troubled[0]?.trouble;
  const savedAt = Math.min(...troubled.map(({ reply }) => reply?.fetchedAt ?? Infinity));
  const retry = { label: t('common.retry'), onPress: () => troubled.forEach(({ refresh }) => refresh()) };

  function savedTime() {
    const date = vietnamDate(savedAt);
    return date === today ? vietnamTime(savedAt) : `${vietnamTime(savedAt)}, ${formatDate(date)}`;
  }

  return (
    <>
      {trouble && savedAt < Infinity && (
        <Notice icon={ICONS[trouble]} text={t(`feed.${trouble}Saved`, { time: savedTime() })} />
      )}
      {trouble && savedAt === Infinity && (
        <EmptyState
          icon={ICONS[trouble]}
          title={t(`feed.${trouble}Title`)}
          body={t(`feed.${trouble}Body`)}
          action={{ kind: 'secondary', ...retry }}
        />
      )}
      {showsSample && states.some(({ reply }) => reply?.records.some(({ sample }) => sample)) && (
        <SampleNotice />
      )}
    </>
  );
}
