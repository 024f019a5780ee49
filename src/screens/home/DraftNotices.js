import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectOnline, selectPickupFollows } from '../../redux/selectors.js';
import { problemText } from '../../shared/problem.js';

/** Why the pickup is not where the rider is, and what has become of their last choice. */
export function DraftNotices() {
  const { t } = useTranslation();
  const online = useAppSelector(selectOnline);
  const follows = useAppSelector(selectPickupFollows);
  const location = useAppSelector((state) => state.whereabouts.location);
  const news = useAppSelector((state) => state.drafts.news);
  // Offline no address can be found, and the banner says why.
  const unlocated = location === 'off' || (location === 'lost' && online);
  return (
    <>
      <Notice tone="accent" message={follows && unlocated && t(`pickup.unlocated.${location}`)} />
      <Notice
        tone="accent"
        message={news?.code === 'PLACE_GONE' ? t('home.placeGone', news) : problemText(news)}
      />
    </>
  );
}
