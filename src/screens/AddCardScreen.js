/** @import { TypedCard } from '../shared/bank.js' */
/** @import { Point } from '../shared/rules/types.js' */
/** @import { ScreenProps } from '../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ActionScope } from '../components/actions/ActionScope.js';
import { ActionStatus } from '../components/actions/ActionStatus.js';
import { BackButton } from '../components/BackButton.js';
import { BankSheet } from '../components/cards/BankSheet.js';
import { CardPage } from '../components/cards/CardPage';
import { cardFormAddress } from '../components/cards/cardPages.js';
import { Pending } from '../components/Pending.js';
import { Title } from '../components/Title.js';
import { addCard } from '../redux/actions/cards.js';
import { cardsApi } from '../redux/api/cardsApi.js';
import { useAction } from '../redux/hooks/useAction.js';
import { useAppDispatch, useAppSelector } from '../redux/hooks/useStore.js';
import { selectCardsAreFull, selectPlaceOfUse } from '../redux/selectors.js';
import { cardChosen } from '../redux/slices/drafts.js';
import { useBottomPadding } from '../shared/hooks/useBottomPadding.js';
import { useHeld } from '../shared/hooks/useHeld.js';
import { useLocale } from '../shared/hooks/useLocale.js';
import { problemText } from '../shared/problem.js';
import { cardName } from '../shared/text/format.js';
import { layout } from '../shared/theme.js';
import { showMessage } from '../shared/toast.js';
import { useBankSheet } from './common/useBankSheet.js';

/** @param {{ refusals: number, near: Point | undefined, onCard: (card: TypedCard) => void }} props */
function Form({ refusals, near, onCard }) {
  const { t, language } = useLocale();
  const paddingBottom = useBottomPadding();
  // A new token on reconnecting would reload the page, and lose what was typed.
  const token = cardsApi.useCardFormTokenQuery({ near }, { refetchOnReconnect: false });
  const [pageFailed, setPageFailed] = useState(false);
  const fault = token.error ?? (pageFailed ? { code: 'OFFLINE' } : undefined);

  function retry() {
    setPageFailed(false);
    token.refetch();
  }

  if (fault || !token.data) {
    return (
      <View style={layout.gutters}>
        <Pending error={token.isFetching ? undefined : fault} title={t('cards.formFailed')} onRetry={retry} />
      </View>
    );
  }
  return (
    <View style={[layout.fill, { paddingBottom }]}>
      <CardPage
        title={t('cards.form')}
        address={cardFormAddress(language, token.data.clientToken)}
        refusals={refusals}
        onMessage={(message) => message.type === 'nonce' && onCard(message)}
        onFailure={() => setPageFailed(true)}
      />
    </View>
  );
}

/**
 * The new card is chosen for the purpose it was added for. A first card leads on to Confirm.
 * @param {ScreenProps<'AddCard'>} props
 */
export function AddCardScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const action = useAction();
  const declined = useAppSelector((state) => state.drafts.declined);
  const full = useHeld(useAppSelector(selectCardsAreFull), action.phase !== 'idle');
  const [refusals, setRefusals] = useState(0);
  const bank = useBankSheet();
  // Another place would need another token, and the form would lose what was typed.
  const [place] = useState(useAppSelector((state) => selectPlaceOfUse(state, params)));
  const near = place ? { lat: place.lat, lng: place.lng } : undefined;
  const purpose = params?.purpose ?? (declined ? 'booking' : null);

  /** @param {TypedCard} typed */
  const save = (typed) =>
    action.run(addCard(typed, near, bank.ask), {
      onDone(card) {
        showMessage(t('cards.added', { card: cardName(locale, card) }));
        if (purpose) dispatch(cardChosen({ purpose, id: card.id }));
        if (params?.first) navigation.replace('Confirm');
        else navigation.goBack();
      },
      onRefused: () => setRefusals((count) => count + 1),
    });

  return (
    <ActionScope action={action}>
      <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.screen}>
        <BackButton onPress={navigation.goBack} />
        <View style={[layout.gutters, layout.stack]}>
          <Title>{t('cards.add')}</Title>
          <ActionStatus notice={full && problemText('TOO_MANY_CARDS')} />
        </View>
        {!full && <Form refusals={refusals} near={near} onCard={save} />}
        <BankSheet {...bank.props} />
      </KeyboardAvoidingView>
    </ActionScope>
  );
}
