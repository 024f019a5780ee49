/** @import { PassengerFilter } from '../../shared/passengers.js' */
import { useEffect, useMemo, useState } from 'react';
import { ridesApi } from '../../redux/api/ridesApi.js';
import { Pending } from '../../components/Pending.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { pastOf } from '../../redux/rideOrder.js';
import { selectOnline, selectPastRides } from '../../redux/selectors.js';
import { ridesFor } from '../../shared/passengers.js';
import { usePassengerChoice } from './PassengerChoice.js';
import { RideList } from './RideList.js';

function EveryonesRides() {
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

/** @param {{ filter: PassengerFilter }} props */
function OnePassengersRides({ filter }) {
  const online = useAppSelector(selectOnline);
  const stored = useAppSelector(selectPastRides);
  const [countAtEnd, setCountAtEnd] = useState(-1);
  const query = ridesApi.usePastRidesForInfiniteQuery(filter);
  const { data, error, hasNextPage, isFetching, fetchNextPage } = query;
  const rides = useMemo(() => {
    const fetched = data?.pages.flatMap(({ reservations }) => reservations) ?? [];
    return pastOf(
      Object.fromEntries([...fetched, ...ridesFor(stored, filter)].map((ride) => [ride.id, ride])),
    );
  }, [data, stored, filter]);

  const wantsMore = online && hasNextPage && !isFetching && !error && rides.length <= countAtEnd;
  useEffect(() => {
    if (wantsMore) fetchNextPage();
  }, [wantsMore, fetchNextPage, data]);

  return (
    <RideList
      scope="past"
      rides={rides}
      query={query}
      onEndReached={() => setCountAtEnd(rides.length)}
      end={online && (isFetching || error) ? <Pending error={error} onRetry={query.refetch} /> : null}
    />
  );
}

export function PastRides() {
  const { filter } = usePassengerChoice();
  return filter ? <OnePassengersRides key={JSON.stringify(filter)} filter={filter} /> : <EveryonesRides />;
}
