/** @import { PaymentMethod, Reservation } from '../../shared/rules/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button.js';
import { CardChoices } from '../../components/cards/CardChoices.js';
import { Dialog } from '../../components/Dialog.js';
import { Notice } from '../../components/Notice.js';
import { Text } from '../../components/Text.js';
import { RideLine } from '../../components/trip/RideLine.js';
import { cardsApi } from '../../redux/api/cardsApi.js';
import { asProblem, problemText } from '../../shared/problem.js';
import { cardName } from '../../shared/text/format.js';

/** @param {{ card: PaymentMethod, others: PaymentMethod[], onAdd: () => void, onClose: () => void }} props */
export function RemoveCardDialog({ card, others, onAdd, onClose }) {
  const { t } = useTranslation();
  const [removeCard, { error, isLoading }] = cardsApi.useRemoveCardMutation();
  const [rides, setRides] = useState(/** @type {Reservation[]} */ ([]));
  const [replacementId, setReplacementId] = useState(others.at(0)?.id);
  const inUse = rides.length > 0;
  const stranded = inUse && others.length === 0;

  async function remove() {
    const reply = await removeCard({ id: card.id, replacementId: inUse ? replacementId : undefined });
    if (!reply.error) onClose();
    else if (reply.error.code === 'CARD_IN_USE') setRides(asProblem(reply.error).reservations ?? []);
  }

  return (
    <Dialog title={t('cards.removeTitle', { card: cardName(card) })} onClose={onClose}>
      {inUse && (
        <View>
          <Text role="alert">{t(stranded ? 'cards.inUseAlone' : 'cards.inUse')}</Text>
          {rides.map((ride) => (
            <RideLine key={ride.id} ride={ride} />
          ))}
          {!stranded && (
            <CardChoices
              label={t('cards.replacement')}
              cards={others}
              selectedId={replacementId}
              onPick={({ id }) => setReplacementId(id)}
            />
          )}
        </View>
      )}
      <Notice message={error?.code !== 'CARD_IN_USE' && problemText(error)} />
      {stranded ? (
        <Button kind="quiet" title={t('cards.add')} onPress={onAdd} />
      ) : (
        <Button
          kind="danger"
          title={t(inUse ? 'cards.moveAndRemove' : 'common.remove')}
          busy={isLoading}
          onPress={remove}
        />
      )}
      <Button title={t('common.keep')} onPress={onClose} />
    </Dialog>
  );
}
