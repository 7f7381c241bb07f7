import { claimDeadline, formatDate } from '../../../../rules';
import { useTexts, useToday } from '../../contexts/ServicesContext';
import { AppText } from '../AppText';

export const useIsClaimable = (drawDate) => useToday() <= claimDeadline(drawDate);

export function ClaimPeriod({ drawDate, ...textProps }) {
  const { t } = useTexts();
  const isClaimable = useIsClaimable(drawDate);
  return (
    <AppText tone={isClaimable ? 'win' : 'danger'} {...textProps}>
      {t(isClaimable ? 'verdict.claimBy' : 'verdict.claimEnded', {
        date: formatDate(claimDeadline(drawDate)),
      })}
    </AppText>
  );
}
