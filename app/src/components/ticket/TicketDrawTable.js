import { formatDate, getStation } from '../../../../rules';
import { Heading } from '../AppText';
import { Card } from '../Card';
import { SampleNotice } from '../Notice';
import { PrizeTable } from '../PrizeTable';

/** The table that a ticket was checked against, as far as it is drawn. */
export function TicketDrawTable({ result, outcome }) {
  if (!result || result.status === 'pending' || (result.sample && outcome.kind === 'sample')) return null;
  return (
    <Card>
      <Heading>{`${getStation(result.stationId).name} · ${formatDate(result.date)}`}</Heading>
      {result.sample && <SampleNotice />}
      <PrizeTable result={result} hits={outcome.hits} />
    </Card>
  );
}
