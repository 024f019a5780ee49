/** @import { FoundPlace } from '../../shared/rules/types.js' */
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Row } from '../../components/Row.js';
import { Section } from '../../components/Section.js';
import { Text } from '../../components/Text.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { problemText } from '../../shared/problem.js';
import { addressLines } from '../../shared/text/format.js';

/** @param {{ places: FoundPlace[], tooBroad: string[], forPickup: boolean, onPick: (place: FoundPlace) => void, onSave?: (place: FoundPlace) => void }} props */
export function SearchResults({ places, tooBroad, forPickup, onPick, onSave }) {
  const { t } = useTranslation();
  const knowsLittle = useAppSelector((state) => state.connection.standIns.search);
  if (places.length + tooBroad.length === 0) {
    const hint = t(knowsLittle ? 'search.sandboxHint' : 'search.nothingHint');
    return <EmptyState icon="search-outline" title={t('search.nothing')} hint={hint} />;
  }
  return (
    <>
      <Section title={t('search.results')}>
        {tooBroad.map((address, index) => (
          <Row key={index} icon="map-outline" tone="muted" title={address} detail={t('search.tooBroad')} />
        ))}
        {places.map((place, index) => {
          const { name, area } = addressLines(place.address);
          return (
            <Row
              key={index}
              icon="location-outline"
              title={name}
              detail={forPickup && !place.served ? `${area}\n${problemText('NO_MARKET')}` : area}
              onPress={() => onPick(place)}
              below={
                onSave && <Button kind="link" title={t('places.saveAs')} onPress={() => onSave(place)} />
              }
            />
          );
        })}
      </Section>
      <Text variant="small" tone="muted">
        {t('search.credit')}
      </Text>
    </>
  );
}
