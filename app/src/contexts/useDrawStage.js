import { drawStage, drawWindow, getStation, vietnamTime } from '../../../rules';
import { useNow, useTexts } from './ServicesContext';

/** A result's stage, and the words for one that is not complete. */
export function useDrawStage(result, isOutOfDate) {
  const { t } = useTexts();
  const stage = drawStage(result, useNow());
  // With no answer from the server, "late" would blame the draw for the network.
  if (isOutOfDate && (stage === 'late' || stage === 'missing')) return { stage, label: t('draw.notLoaded') };
  const { start } = drawWindow(getStation(result.stationId).region, result.date);
  return { stage, label: stage === 'complete' ? null : t(`draw.${stage}`, { time: vietnamTime(start) }) };
}
