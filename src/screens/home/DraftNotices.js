import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline, selectPickupFollows } from '../../redux/selectors.js';
import { detailsChanged } from '../../redux/slices/drafts.js';
import { ME, shortName } from '../../shared/passengers.js';
import { problemText } from '../../shared/problem.js';

/** Why the pickup is not where the rider is, what has become of their last choice, and whom the ride is for. */
export function DraftNotices() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const online = useAppSelector(selectOnline);
  const follows = useAppSelector(selectPickupFollows);
  const location = useAppSelector((state) => state.whereabouts.location);
  const news = useAppSelector((state) => state.drafts.news);
  const guest = useAppSelector((state) => state.drafts.details.passengerName);
  // Offline no address can be found, and the banner says why.
  const unlocated = location === 'off' || (online && location !== 'finding' && location !== 'found');
  return (
    <>
      <Notice tone="accent" message={follows && unlocated && t(`pickup.unlocated.${location}`)} />
      <Notice
        tone="accent"
        message={news?.code === 'PLACE_GONE' ? t('home.placeGone', news) : problemText(news)}
      />
      <Notice
        tone="accent"
        message={guest && t('home.forGuest', { name: shortName(guest) })}
        action={{ title: t('home.forMe'), onPress: () => dispatch(detailsChanged(ME)) }}
      />
    </>
  );
}
