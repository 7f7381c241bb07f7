import { useEffect, useEffectEvent, useRef } from 'react';
import { useServices } from '../../contexts/ServicesContext';

/** Takes a photo from the camera or library through to a reading, reporting each step to `dispatch`. */
export function useScanner(dispatch) {
  const { device, recognition, clock, diagnostics } = useServices();
  const current = useRef(null);
  const fail = (failure) => dispatch({ type: 'scanMoved', scan: { step: 'failed', failure } });

  function stop() {
    current.current?.abort();
  }

  function begin() {
    stop();
    current.current = new AbortController();
    return current.current.signal;
  }

  async function read(photo, signal) {
    const onProgress = (sent) =>
      !signal.aborted &&
      dispatch({ type: 'scanMoved', scan: { step: sent < 1 ? 'sending' : 'reading', sent } });
    onProgress(0);
    const { reading, failure } = await recognition.read(photo, { signal, onProgress });
    if (signal.aborted) return;
    // Also silences progress events that arrive after the answer.
    stop();
    diagnostics.count(reading ? 'photoRead' : 'photoFailed');
    if (reading) dispatch({ type: 'photoRead', reading, today: clock.today() });
    else fail(failure);
  }

  async function scanPicture(picking, source) {
    try {
      const picture = await picking;
      if (!picture) return;
      const signal = begin();
      dispatch({ type: 'photoChosen' });
      const photo = { ...(await device.camera.prepare(picture)), source };
      if (signal.aborted) return;
      dispatch({ type: 'photoPrepared', photo });
      await read(photo, signal);
    } catch (error) {
      diagnostics.report(error);
      fail('unreadable');
    }
  }

  const resumeInterrupted = useEffectEvent(() => scanPicture(device.camera.interrupted(), 'camera'));
  useEffect(() => {
    resumeInterrupted();
    return stop;
  }, []);

  return {
    stop,
    readAgain: (photo) => read(photo, begin()),

    async scan(source) {
      if (source === 'camera' && !(await device.camera.requestPermission())) {
        dispatch({ type: 'scanMoved', scan: { step: 'denied' } });
        return;
      }
      await scanPicture(device.camera.pick(source), source);
    },

    cancel() {
      stop();
      fail('cancelled');
    },
  };
}
