/** @import { ReactElement } from 'react' */
/** @import { Reservation } from '../../shared/rules/types.js' */
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Pending } from '../../components/Pending.js';
import { Screen } from '../../components/Screen.js';
import { TabPanel } from '../../components/TabPanel';
import { Vehicle } from '../../components/vehicles/Vehicle.js';
import { useBottomPadding } from '../../shared/hooks/useBottomPadding.js';
import { layout } from '../../shared/theme.js';
import { usePassengerChoice } from './PassengerChoice.js';
import { RideRow } from './RideRow.js';
import { StatementsRow } from './StatementsRow.js';

/**
 * @typedef {object} Props
 * @property {'upcoming' | 'past'} scope
 * @property {Reservation[]} rides
 * @property {{ data?: unknown, error?: { code?: string }, refetch: () => unknown }} query
 * @property {() => void} [onEndReached]
 * @property {ReactElement | null} [end] Shown after the last ride.
 */

/** @param {Pick<Props, 'scope' | 'query'>} props */
function NoRides({ scope, query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { filter, clear } = usePassengerChoice();
  if (!query.data) {
    return (
      <Screen>
        <Pending error={query.error} title={t('reservations.failed')} onRetry={query.refetch} />
      </Screen>
    );
  }
  if (filter) {
    return (
      <Screen footer={<Button kind="quiet" title={t('reservations.showAll')} onPress={clear} />}>
        <EmptyState
          icon="person-outline"
          title={
            'guest' in filter ? t('reservations.noneFor', { name: filter.guest }) : t('reservations.noneOwn')
          }
        />
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <Button
          title={t('reservations.book')}
          onPress={() => navigation.navigate('Home', undefined, { pop: true })}
        />
      }
    >
      <EmptyState
        picture={<Vehicle classCode="SEDAN" width={220} />}
        title={t('reservations.empty')}
        hint={t(`reservations.emptyHints.${scope}`)}
      />
    </Screen>
  );
}

/** @param {Reservation} ride */
const idOf = (ride) => ride.id;

/** @param {Props} props */
export function RideList({ scope, rides, query, onEndReached, end }) {
  const paddingBottom = useBottomPadding();
  return (
    <TabPanel active={useIsFocused()}>
      {rides.length === 0 ? (
        <NoRides scope={scope} query={query} />
      ) : (
        <FlashList
          data={rides}
          renderItem={({ item, index }) => <RideRow ride={item} previous={rides[index - 1]} />}
          keyExtractor={idOf}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          // A ride that has just ended belongs in view at the top, not scrolled out above it.
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={scope === 'past' ? StatementsRow : null}
          ListFooterComponent={<View style={[layout.gutters, { paddingBottom }]}>{end}</View>}
        />
      )}
    </TabPanel>
  );
}
