import { ridesApi } from '../../redux/api/ridesApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectUpcomingRides } from '../../redux/selectors.js';
import { ridesFor } from '../../shared/passengers.js';
import { usePassengerChoice } from './PassengerChoice.js';
import { RideList } from './RideList.js';

export function UpcomingRides() {
  const query = ridesApi.useUpcomingRidesQuery(undefined, { refetchOnMountOrArgChange: true });
  const rides = ridesFor(useAppSelector(selectUpcomingRides), usePassengerChoice().filter);
  return <RideList scope="upcoming" rides={rides} query={query} />;
}
