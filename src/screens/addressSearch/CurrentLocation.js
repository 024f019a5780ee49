/** @import { FoundPlace } from '../../shared/rules/types.js' */
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice.js';
import { Row } from '../../components/Row.js';
import { locate, useFreshPosition } from '../../redux/hooks/useFreshPosition.js';
import { useAppDispatch, useAppSelector } from '../../redux/hooks/useStore.js';

/**
 * Picks where the rider is at the moment of the tap.
 * @param {{ exactOnly: boolean, onPick: (place: FoundPlace) => void }} props
 *   `exactOnly` is for where no later screen would warn of a rough or old position.
 */
export function CurrentLocation({ exactOnly, onPick }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const coming = useFreshPosition(true);
  const location = useAppSelector((state) => state.whereabouts.location);
  const here = useAppSelector((state) => state.whereabouts.here);
  const [tap, setTap] = useState(/** @type {'reading' | 'tooRough' | null} */ (null));
  const pick = useEffectEvent(onPick);

  useEffect(() => {
    if (tap !== 'reading') return;
    let wanted = true;
    dispatch(locate()).then(({ data }) => {
      if (!wanted) return;
      const tooRough = exactOnly && data?.doubt;
      setTap(tooRough ? 'tooRough' : null);
      if (data?.here && !tooRough) pick(data.here);
    });
    return () => void (wanted = false);
  }, [dispatch, tap, exactOnly]);

  function detail() {
    if (coming || tap === 'reading' || location === 'finding') return t('trip.locating');
    return location === 'found' ? here?.address : t(`pickup.unlocated.${location}`);
  }

  return (
    <>
      <Row
        icon="navigate-outline"
        title={t('search.here')}
        detail={detail()}
        onPress={() => setTap('reading')}
      />
      <Notice message={tap === 'tooRough' && t('pickup.tooRough')} />
    </>
  );
}
