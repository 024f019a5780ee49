/** @import { ScreenProps } from '../../shared/types.js' */
/** @import { WalletCard } from '../../shared/wallet.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { ActionStatus } from '../../components/actions/ActionStatus.js';
import { Button } from '../../components/Button.js';
import { EmptyState } from '../../components/EmptyState.js';
import { IconButton } from '../../components/IconButton.js';
import { Pending } from '../../components/Pending.js';
import { Row } from '../../components/Row.js';
import { Screen } from '../../components/Screen.js';
import { makeDefaultCard } from '../../redux/actions/cards.js';
import { cardsApi } from '../../redux/api/cardsApi.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useAppSelector } from '../../redux/hooks/useStore.js';
import { useWallet } from '../../redux/hooks/useWallet.js';
import { selectCardsAreFull } from '../../redux/selectors.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { problemText } from '../../shared/problem.js';
import { cardName } from '../../shared/text/format.js';
import { distinctName, validity } from '../../shared/wallet.js';
import { RemoveCardDialog } from './RemoveCardDialog.js';

/** @param {ScreenProps<'PaymentMethods'>} props */
export function PaymentMethodsScreen({ navigation }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const action = useAction();
  const { online } = action;
  const full = useAppSelector(selectCardsAreFull);
  const cards = useWallet();
  const { error, refetch } = cardsApi.useCardsQuery(undefined, { refetchOnMountOrArgChange: true });
  const [removing, setRemoving] = useState(/** @type {WalletCard | null} */ (null));
  const addCard = () => navigation.navigate('AddCard');

  return (
    <Screen
      title={t('cards.title')}
      action={action}
      onBack={navigation.goBack}
      footer={
        <>
          <ActionStatus notice={full && !action.problem && problemText('TOO_MANY_CARDS')} />
          <Button title={t('cards.add')} disabled={!online || full} onPress={addCard} />
        </>
      }
    >
      {!cards && <Pending error={error} onRetry={refetch} />}
      {cards?.length === 0 && (
        <EmptyState icon="card-outline" title={t('cards.empty')} hint={t('cards.emptyHint')} />
      )}
      <View>
        {cards?.map((card) => (
          <Row
            key={card.id}
            icon="card-outline"
            title={cardName(locale, card)}
            tone={card.isExpired ? 'danger' : undefined}
            detail={
              card.isDefault ? `${t('cards.default')} · ${validity(locale, card)}` : validity(locale, card)
            }
            accessory={
              <IconButton
                icon="trash-outline"
                label={t('cards.removeLabel', { card: distinctName(locale, card) })}
                disabled={!online}
                onPress={() => {
                  action.dismiss();
                  setRemoving(card);
                }}
              />
            }
            below={
              !card.isDefault &&
              !card.isExpired && (
                <ActionButton
                  kind="link"
                  title={t('cards.makeDefault')}
                  label={t('cards.makeDefaultLabel', { card: distinctName(locale, card) })}
                  terms={[]}
                  onPress={() => action.run(makeDefaultCard(card.id))}
                />
              )
            }
          />
        ))}
      </View>
      {removing && (
        <RemoveCardDialog
          card={removing}
          others={cards?.filter(({ id }) => id !== removing.id) ?? []}
          onAdd={() => {
            setRemoving(null);
            addCard();
          }}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}
