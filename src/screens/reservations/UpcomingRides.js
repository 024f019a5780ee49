import { ridesApi } from '../../redux/api/ridesApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectUpcomingRides } from '../../redux/selectors.js';
import { RideList } from './RideList.js';

export function UpcomingRides() {
  const query = ridesApi.useUpcomingRidesQuery(undefined, { refetchOnMountOrArgChange: true });
  return <RideList scope="upcoming" rides={useAppSelector(selectUpcomingRides)} query={query} />;
}
