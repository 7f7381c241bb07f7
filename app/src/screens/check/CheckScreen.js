import { useEffect, useEffectEvent, useReducer, useRef } from 'react';
import { Keyboard } from 'react-native';
import { findStation, isValidTicket } from '../../../../rules';
import { Button } from '../../components/Button';
import { SlideIn } from '../../components/Card';
import { Header } from '../../components/Header';
import { ScrollingScreen, useScrollReset } from '../../components/Screen';
import { draftOf, EMPTY_DRAFT } from '../../components/ticket/draft';
import { TicketForm } from '../../components/ticket/TicketForm';
import { useTexts, useToday } from '../../contexts/ServicesContext';
import { useIsOnline } from '../../contexts/useReply';
import { CheckResult, CheckTable } from './CheckResult';
import { checkReducer, INITIAL_STATE } from './checkState';
import { isScanning, PhotoCard } from './PhotoCard';
import { useScanner } from './useScanner';

export function CheckScreen({ route }) {
  const { t } = useTexts();
  const today = useToday();
  const isOnline = useIsOnline();
  const [{ draft, photo, scan, doubtful, showProblems, check }, dispatch] = useReducer(
    checkReducer,
    INITIAL_STATE,
  );
  const scanner = useScanner(dispatch);
  const scroll = useRef(null);

  function restart(nextDraft) {
    scanner.stop();
    dispatch({ type: 'restarted', draft: nextDraft });
  }

  const { number, station, date } = route.params ?? {};
  const prefill = useEffectEvent(() =>
    restart(
      draftOf({ number: String(number ?? ''), stationId: findStation(String(station))?.id, drawDate: date }),
    ),
  );
  useEffect(() => {
    if (number || station || date) prefill();
  }, [number, station, date]);

  useScrollReset(scroll, check?.id);

  function submit(saveAtOnce = false) {
    Keyboard.dismiss();
    if (isScanning(scan) && isValidTicket(draft, today)) scanner.cancel();
    dispatch({ type: 'submitted', today, saveAtOnce });
  }

  function checkAnother() {
    restart(photo ? EMPTY_DRAFT : { ...draft, number: '' });
    if (photo) scanner.scan(photo.source);
  }

  const subtitle = t(scan?.step === 'read' ? 'check.subtitleRead' : 'check.subtitle');
  return (
    <ScrollingScreen scrollRef={scroll} header={<Header title={t('check.title')} subtitle={subtitle} />}>
      {check ? (
        <CheckResult
          key={`verdict ${check.id}`}
          ticket={draft}
          check={check}
          photo={photo}
          onTrySample={() => dispatch({ type: 'sampleAccepted' })}
          onAnother={checkAnother}
        />
      ) : (
        <SlideIn>
          <PhotoCard photo={photo} scan={scan} scanner={scanner} />
        </SlideIn>
      )}
      <TicketForm
        draft={draft}
        doubtful={doubtful}
        showProblems={showProblems}
        onChange={(change) => dispatch({ type: 'edited', change })}
        onSubmit={() => submit()}
      >
        {!check && <Button label={t('check.submit')} onPress={() => submit()} />}
        {!check && !isOnline && (
          <Button kind="secondary" icon="bookmark" label={t('check.save')} onPress={() => submit(true)} />
        )}
      </TicketForm>
      {check && <CheckTable key={`table ${check.id}`} ticket={draft} check={check} />}
    </ScrollingScreen>
  );
}
