/** @import { Place, Point } from '../../shared/rules/types.js' */
/** @import { ChosenPlace, TripEnd } from '../../shared/types.js' */
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectMarkets, selectPlaces } from '../../redux/selectors.js';
import { suggestAirports } from '../../shared/airportSuggestions.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { airportAt } from '../../shared/rules/airports.js';
import { addressLines, addressOf } from '../../shared/text/format.js';
import { matches } from '../../shared/text/matches.js';
import { unlisted } from './unlisted.js';

/**
 * Places that need no search, narrowed as the rider types, and without those that a search has found.
 * @param {string} typed
 * @param {TripEnd | undefined} end
 * @param {Point | null} near
 * @param {Place[]} results
 */
export function useKnownPlaces(typed, end, near, results) {
  const locale = useLocale();
  const markets = useAppSelector(selectMarkets);
  // Few ride from one airport to another.
  const unasked = typed === '' && end === 'dropoff' && near && airportAt(markets, near);
  const airports = unasked
    ? []
    : unlisted(locale, markets, suggestAirports(locale, markets, typed, near), results);
  const allSaved = useAppSelector(selectPlaces) ?? [];
  const saved = end
    ? allSaved.filter((place) => matches(`${place.label} ${addressOf(locale, place)}`, typed))
    : [];
  const recent = useAppSelector((state) => state.saved.recentPlaces).filter(
    (place) =>
      matches(addressOf(locale, place), typed) && !allSaved.some(({ address }) => address === place.address),
  );
  return { saved, recent, airports };
}

/** @param {ReturnType<typeof useKnownPlaces> & { onPick: (place: ChosenPlace) => void }} props */
export function KnownPlaces({ saved, recent, airports, onPick }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <>
      {saved.length > 0 && (
        <Section title={t('places.title')}>
          {saved.map((place) => (
            <Row
              key={place.id}
              icon="bookmark-outline"
              title={place.label}
              detail={addressOf(locale, place)}
              onPress={() => onPick(place)}
            />
          ))}
        </Section>
      )}
      {recent.length > 0 && (
        <Section title={t('search.recent')}>
          {recent.map((place) => {
            const { name, area } = addressLines(addressOf(locale, place));
            return (
              <Row
                key={place.address}
                icon="time-outline"
                title={name}
                detail={area}
                onPress={() => onPick(place)}
              />
            );
          })}
        </Section>
      )}
      {airports.length > 0 && (
        <Section title={t('airports.title')}>
          {airports.map((place) => (
            <Row
              key={place.address}
              icon="airplane-outline"
              title={addressOf(locale, place)}
              onPress={() => onPick(place)}
            />
          ))}
        </Section>
      )}
    </>
  );
}
