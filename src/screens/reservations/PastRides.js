import { useState } from 'react';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { Pending } from '../../components/Pending.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline, selectPastRides } from '../../redux/selectors.js';
import { RideList } from './RideList.js';

export function PastRides() {
  const online = useAppSelector(selectOnline);
  const rides = useAppSelector(selectPastRides);
  const [cursor, setCursor] = useState(/** @type {string | null} */ (null));
  const [countAtEnd, setCountAtEnd] = useState(-1);
  const query = ridesApi.usePastRidesQuery(cursor, { refetchOnMountOrArgChange: true });

  // The first pages may hold only rides that were stored already, so keep going until the list grows.
  const next = query.currentData?.nextCursor;
  if (next && next !== cursor && rides.length <= countAtEnd) setCursor(next);

  const awaited = online && !query.currentData;
  return (
    <RideList
      scope="past"
      rides={rides}
      query={query}
      onEndReached={() => setCountAtEnd(rides.length)}
      end={awaited ? <Pending error={query.error} onRetry={query.refetch} /> : null}
    />
  );
}
