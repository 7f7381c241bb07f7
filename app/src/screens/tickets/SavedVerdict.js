import { useEffect, useState } from 'react';
import { isSettled } from '../../../../rules';
import { Button } from '../../components/Button';
import { outcomeOf, verdictOutcome } from '../../components/ticket/outcome';
import { VerdictCard } from '../../components/ticket/VerdictCard';
import { useServices, useTexts } from '../../contexts/ServicesContext';
import { useWrite } from '../../contexts/ToastContext';

/** A stored verdict shows at once, offline too. A ticket without one says why it has none. */
export function savedOutcome(ticket, { result, isFresh, trouble, now }) {
  if (isSettled(ticket)) {
    return verdictOutcome(ticket.hits, ticket.prizeAmount, ticket.sample);
  }
  if (ticket.status === 'error' && !result?.sample) return { kind: 'missing', hits: [] };
  // A complete result that left the ticket unsettled is older than what the ticket knows.
  const isTellable = isFresh && (result?.status !== 'complete' || (result.sample && !ticket.trySample));
  return outcomeOf(ticket, {
    result: isTellable ? result : undefined,
    trouble,
    trySample: ticket.trySample,
    now,
  });
}

function usePhotoUri(imageUri) {
  const { device, diagnostics } = useServices();
  const [uri, setUri] = useState(null);
  useEffect(() => {
    if (imageUri) device.photoFiles.uriOf(imageUri).then(setUri, diagnostics.report);
  }, [device, diagnostics, imageUri]);
  return uri;
}

export function SavedVerdict({ ticket, outcome, specialCodes }) {
  const { t } = useTexts();
  const { tickets } = useServices();
  const write = useWrite();
  return (
    <VerdictCard
      ticket={ticket}
      outcome={outcome}
      photoUri={usePhotoUri(ticket.imageUri)}
      specialCodes={specialCodes}
    >
      {outcome.kind === 'sample' && (
        <Button icon="flask" label={t('sample.try')} onPress={() => write(tickets.trySample(ticket.id))} />
      )}
    </VerdictCard>
  );
}
