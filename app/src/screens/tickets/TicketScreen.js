import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { getStation, isSameTicket, isValidTicket } from '../../../../rules';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { ScrollingScreen, useScrollReset } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { changeDraft, draftOf } from '../../components/ticket/draft';
import { TicketDrawTable } from '../../components/ticket/TicketDrawTable';
import { TicketForm } from '../../components/ticket/TicketForm';
import { useNow, useServices, useServiceState, useTexts, useToday } from '../../contexts/ServicesContext';
import { useWrite } from '../../contexts/ToastContext';
import { useDeleteTicket } from '../../contexts/useDeleteTicket';
import { useStationResult } from '../../contexts/useReply';
import { savedOutcome, SavedVerdict } from './SavedVerdict';

function DiscardGuard({ isEdited, navigation }) {
  const { t } = useTexts();
  const [leave, setLeave] = useState(null);
  usePreventRemove(isEdited, ({ data }) => setLeave(data.action));
  if (!leave) return null;
  return (
    <Dialog title={t('tickets.unsavedTitle')} onDismiss={() => setLeave(null)}>
      <AppText centred>{t('tickets.unsavedBody')}</AppText>
      <Button kind="secondary" label={t('tickets.discard')} onPress={() => navigation.dispatch(leave)} />
      <Button kind="quiet" label={t('common.cancel')} onPress={() => setLeave(null)} />
    </Dialog>
  );
}

function TicketEditor({ ticket, navigation, scroll }) {
  const { t } = useTexts();
  const { tickets } = useServices();
  const today = useToday();
  const write = useWrite();
  const deleteTicket = useDeleteTicket();
  const [draft, setDraft] = useState(() => draftOf(ticket));
  const [refusal, setRefusal] = useState(null);
  const isEdited = !isSameTicket(draft, ticket);
  useScrollReset(scroll, isEdited);

  // Asking for the draw here is what checks a settled ticket again when it is opened.
  const state = useStationResult(getStation(ticket.stationId), ticket.drawDate);
  // A full phone cannot store a new verdict or a correction, but must still show it.
  const checked =
    state.isFresh && state.result ? tickets.withResult(ticket, state.result, state.reply.answeredAt) : ticket;
  const outcome = savedOutcome(checked, { ...state, now: useNow() });
  const isApplied = state.result?.updatedAt === checked.resultUpdatedAt;

  function change(fields) {
    setRefusal(null);
    setDraft((current) => changeDraft(current, fields));
  }

  async function save() {
    Keyboard.dismiss();
    if (!isValidTicket(draft, today)) return setRefusal('invalid');
    return write(tickets.edit(ticket.id, draft).then((status) => status !== 'saved' && setRefusal(status)));
  }

  async function remove() {
    setDraft(draftOf(ticket));
    if (await deleteTicket(ticket)) navigation.popTo('TicketList');
  }

  return (
    <>
      {!isEdited && (
        <SavedVerdict ticket={ticket} outcome={outcome} specialCodes={state.result?.specialCodes} />
      )}
      <TicketForm draft={draft} showProblems={refusal === 'invalid'} onChange={change} onSubmit={save}>
        {refusal === 'alreadySaved' && <Notice text={t('check.alreadySaved')} />}
        {isEdited && <Button label={t('tickets.saveChanges')} onPress={save} />}
        {isEdited && (
          <AppText centred variant="caption" tone="secondary">
            {t('tickets.editHint')}
          </AppText>
        )}
        <Button kind="quiet" tone="danger" icon="trash" label={t('tickets.deleteTicket')} onPress={remove} />
      </TicketForm>
      {!isEdited && isApplied && <TicketDrawTable result={state.result} outcome={outcome} />}
      <DiscardGuard isEdited={isEdited} navigation={navigation} />
    </>
  );
}

export function TicketScreen({ route, navigation }) {
  const { t } = useTexts();
  const { list, status } = useServiceState('tickets');
  const ticket = list.find(({ id }) => id === route.params.id);
  const scroll = useRef(null);
  const toList = () => navigation.popTo('TicketList');
  const absence = status === 'failed' ? 'unreadable' : 'gone';

  return (
    <ScrollingScreen scrollRef={scroll} header={<Header title={t('tickets.detailTitle')} onBack={toList} />}>
      {ticket && (
        <TicketEditor
          key={[ticket.id, ticket.number, ticket.stationId, ticket.drawDate].join()}
          ticket={ticket}
          navigation={navigation}
          scroll={scroll}
        />
      )}
      {status === 'loading' && <Skeleton height={240} />}
      {!ticket && status !== 'loading' && (
        <EmptyState
          icon="ticket"
          title={t(`tickets.${absence}Title`)}
          body={t(`tickets.${absence}Body`)}
          action={{ label: t('tickets.title'), onPress: toList }}
        />
      )}
    </ScrollingScreen>
  );
}
