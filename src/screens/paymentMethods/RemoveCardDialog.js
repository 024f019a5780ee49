/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { WalletCard } from '../../shared/wallet.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Submit } from '../../components/actions/Submit.js';
import { Button } from '../../components/Button.js';
import { BankSheet } from '../../components/cards/BankSheet.js';
import { CardChoices } from '../../components/cards/CardChoices.js';
import { Dialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { RideLine } from '../../components/trip/RideLine.js';
import { removeCard } from '../../redux/actions/removeCard.js';
import { useAction } from '../../redux/hooks/useAction.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { showMessage } from '../../shared/toast.js';
import { distinctName } from '../../shared/wallet.js';
import { useBankSheet } from '../common/useBankSheet.js';

/** @param {{ card: WalletCard, others: WalletCard[], onAdd: () => void, onClose: () => void }} props */
export function RemoveCardDialog({ card, others, onAdd, onClose }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const action = useAction();
  const bank = useBankSheet();
  const [rides, setRides] = useState(/** @type {Reservation[]} */ ([]));
  const [pickedId, setPickedId] = useState(/** @type {string | null} */ (null));
  const [moved, setMoved] = useState(0);
  const inUse = rides.length > 0;
  // The API makes the replacement the default and, given none, the newest card.
  const heirs = inUse ? others.filter(({ isExpired }) => !isExpired) : others;
  const heir =
    heirs.find(({ id }) => id === pickedId) ?? heirs.find(({ isDefault }) => isDefault) ?? heirs.at(-1);

  const remove = () =>
    action.run(removeCard({ id: card.id, replacementId: inUse ? heir?.id : undefined }, bank.ask), {
      onDone({ paymentMethods }) {
        const successor = card.isDefault && paymentMethods.find(({ isDefault }) => isDefault);
        if (successor) showMessage(t('cards.nowDefault', { card: distinctName(locale, successor) }));
        onClose();
      },
      onRefused({ code, reservations, moved: more = 0 }) {
        if (reservations) setRides(reservations);
        setMoved(moved + more);
        // The list of rides says this better.
        if (code === 'CARD_IN_USE') action.dismiss();
      },
    });

  return (
    <Dialog
      title={t('cards.removeTitle', { card: distinctName(locale, card) })}
      action={action}
      onClose={onClose}
    >
      <Notice tone="accent" message={moved > 0 && t('cards.moved', { count: moved })} />
      {inUse && (
        <View>
          <Text role="alert">{t(heir ? 'cards.inUse' : 'cards.inUseAlone')}</Text>
          {rides.map((ride) => (
            <RideLine key={ride.id} ride={ride} />
          ))}
          {heir && (
            <CardChoices
              label={t('cards.replacement')}
              cards={others}
              selectedId={heir.id}
              onPick={({ id }) => {
                action.dismiss();
                setPickedId(id);
              }}
            />
          )}
        </View>
      )}
      {card.isDefault && heir && (
        <Text tone="muted">{t('cards.heir', { card: distinctName(locale, heir) })}</Text>
      )}
      {inUse && !heir ? (
        <Button kind="quiet" title={t('cards.add')} onPress={onAdd} />
      ) : (
        <Submit
          kind="danger"
          title={t(inUse ? 'cards.moveAndRemove' : 'common.remove')}
          terms={[heir?.id]}
          onPress={remove}
        />
      )}
      <Button leaves title={t('common.keep')} onPress={onClose} />
      <BankSheet {...bank.props} />
    </Dialog>
  );
}
