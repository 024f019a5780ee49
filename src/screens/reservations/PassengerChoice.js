/** @import { ReactNode } from 'react' */
/** @import { State } from '../../redux/store.js' */
/** @import { PassengerFilter } from '../../shared/passengers.js' */
import { createSelector } from '@reduxjs/toolkit';
import { createContext, useContext, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Chips } from '../../components/Chips.js';
import { guestsApi } from '../../redux/api/guestsApi.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { selectPastRides, selectUpcomingRides } from '../../redux/selectors.js';
import { layout, space } from '../../shared/theme.js';

const Choice = createContext({ filter: /** @type {PassengerFilter | null} */ (null), clear() {} });

export const usePassengerChoice = () => useContext(Choice);

const selectGuestNames = createSelector(
  [selectUpcomingRides, selectPastRides, (/** @type {State} */ state) => state.saved.guests],
  (upcoming, past, guests) => {
    const names = [...upcoming, ...past].flatMap(({ passengerName }) => passengerName ?? []);
    return [...new Set([...names, ...guests.map(({ name }) => name)])].sort((a, b) => a.localeCompare(b));
  },
);

/**
 * Whose rides the lists below it show. A rider who has never booked for a guest sees nothing of it.
 * @param {{ children: ReactNode }} props
 */
export function PassengerChoice({ children }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(/** @type {PassengerFilter | null} */ (null));
  const choice = useMemo(() => ({ filter, clear: () => setFilter(null) }), [filter]);
  const names = useAppSelector(selectGuestNames);
  guestsApi.useGuestsQuery(undefined, { selectFromResult: () => ({}) });

  /** @type {{ title: string, value: PassengerFilter | null }[]} */
  const options = [
    { title: t('reservations.everyone'), value: null },
    { title: t('passenger.me'), value: { own: true } },
    ...names.map((guest) => ({ title: guest, value: { guest } })),
  ];
  return (
    <Choice value={choice}>
      {(names.length > 0 || filter) && (
        <View style={[layout.gutters, styles.choice]}>
          <Chips role="radiogroup" aria-label={t('passenger.title')}>
            {options.map(({ title, value }) => {
              const key = JSON.stringify(value);
              const chosen = key === JSON.stringify(filter);
              return (
                <Chip
                  key={key}
                  role="radio"
                  aria-checked={chosen}
                  title={title}
                  chosen={chosen}
                  onPress={() => setFilter(value)}
                />
              );
            })}
          </Chips>
        </View>
      )}
      {children}
    </Choice>
  );
}

const styles = StyleSheet.create({ choice: { paddingTop: space.md } });
