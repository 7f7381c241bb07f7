import { useEffect, useEffectEvent, useState } from 'react';
import { drawWindow, getStation } from '../../../../rules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { hasVerdict, outcomeOf } from '../../components/ticket/outcome';
import { TicketDrawTable } from '../../components/ticket/TicketDrawTable';
import { VerdictCard } from '../../components/ticket/VerdictCard';
import { useNow, usePref, useServices, useTexts } from '../../contexts/ServicesContext';
import { useStationResult } from '../../contexts/useReply';
import { SaveActions } from './SaveActions';
import { useSaveTicket } from './useSaveTicket';

function useOutcome(ticket, { trySample }) {
  const {
    result: held,
    isFresh,
    trouble,
    refresh,
  } = useStationResult(getStation(ticket.stationId), ticket.drawDate);
  const result = isFresh ? held : undefined;
  return { result, refresh, outcome: outcomeOf(ticket, { result, trouble, trySample, now: useNow() }) };
}

// useDeferredValue would not do: React starts on it before the browser has drawn the frame.
function useAfterNextFrame(value) {
  const [shown, setShown] = useState();
  useEffect(() => {
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setShown(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [value]);
  return shown;
}

export function CheckTable({ ticket, check }) {
  const { result, outcome } = useOutcome(ticket, check);
  // The table is below the fold, so the verdict does not wait for it to be drawn.
  return <TicketDrawTable result={useAfterNextFrame(result)} outcome={outcome} />;
}

/** One check of one ticket: asks the server, shows the answer, and offers to save. Mount anew for each check. */
export function CheckResult({ ticket, check, photo, onTrySample, onAnother }) {
  const { t } = useTexts();
  const { diagnostics } = useServices();
  const now = useNow();
  const [isAsking, setAsking] = useState(false);
  const { result, refresh, outcome } = useOutcome(ticket, check);
  const isWaiting = !hasVerdict(outcome);
  const saver = useSaveTicket(ticket, {
    photo,
    trySample: check.trySample,
    shownResult: isWaiting ? undefined : result,
  });

  const { end } = drawWindow(ticket.region, ticket.drawDate);
  const wantsNotifications = usePref('notifyTickets');
  const remindAt = isWaiting && wantsNotifications && now < end && outcome.kind !== 'sample' ? end : null;

  const begin = useEffectEvent(() => {
    diagnostics.count('check');
    if (check.saveAtOnce) saver.save();
  });
  useEffect(() => {
    begin();
  }, []);

  async function saveAndGoOn() {
    setAsking(false);
    if (await saver.save({ remind: Boolean(remindAt) })) onAnother();
  }

  return (
    <>
      <VerdictCard
        ticket={ticket}
        outcome={outcome}
        photoUri={photo?.uri}
        specialCodes={result?.specialCodes}
      >
        {outcome.kind === 'sample' && <Button icon="flask" label={t('sample.try')} onPress={onTrySample} />}
        {outcome.kind === 'failed' && (
          <Button kind="secondary" icon="refresh" label={t('common.retry')} onPress={() => refresh()} />
        )}
        {outcome.kind !== 'checking' && (
          <SaveActions
            saver={saver}
            remindAt={remindAt}
            isWaiting={isWaiting}
            isMain={!['lost', 'sample'].includes(outcome.kind)}
          />
        )}
        <Button
          kind={outcome.kind === 'lost' ? 'primary' : 'quiet'}
          icon="scan"
          label={t('check.another')}
          onPress={() => (isWaiting && !saver.isStored ? setAsking(true) : onAnother())}
        />
      </VerdictCard>
      {isAsking && (
        <Dialog title={t('check.unsavedTitle')} onDismiss={() => setAsking(false)}>
          <AppText centred>{t('check.unsavedBody', { number: ticket.number })}</AppText>
          <Button icon="bookmark" label={t('check.save')} onPress={saveAndGoOn} />
          <Button kind="secondary" label={t('check.discard')} onPress={onAnother} />
          <Button kind="quiet" label={t('common.cancel')} onPress={() => setAsking(false)} />
        </Dialog>
      )}
    </>
  );
}
