/** @import { ScreenProps } from '../shared/types.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { BackButton } from '../components/BackButton.js';
import { CardForm } from '../components/cards/CardForm';
import { Notice } from '../components/Notice.js';
import { Pending } from '../components/Pending.js';
import { Title } from '../components/Title.js';
import { cardsApi } from '../redux/api/cardsApi.js';
import { useBottomPadding } from '../shared/hooks/useBottomPadding.js';
import { problemText } from '../shared/problem.js';
import { cardName } from '../shared/text/format.js';
import { layout } from '../shared/theme.js';
import { showMessage } from '../shared/toast.js';

/**
 * Opened with an offer, it leads on to Confirm.
 * @param {ScreenProps<'AddCard'>} props
 */
export function AddCardScreen({ navigation, route }) {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const token = cardsApi.useCardFormTokenQuery();
  const [addCard, { error, isLoading }] = cardsApi.useAddCardMutation();
  const [attempt, setAttempt] = useState(0);
  const [pageFailed, setPageFailed] = useState(false);
  const fault = token.error ?? (pageFailed ? { code: 'OFFLINE' } : undefined);

  /** @param {string} nonce */
  async function save(nonce) {
    const { data } = await addCard({ nonce });
    // A nonce is good once, so a refused card needs a fresh form.
    if (!data) return setAttempt(attempt + 1);
    showMessage(t('cards.added', { card: cardName(data) }));
    if (!navigation.isFocused()) return;
    if (route.params) navigation.replace('Confirm', route.params.offer);
    else navigation.goBack();
  }

  function retry() {
    setPageFailed(false);
    token.refetch();
  }

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={layout.screen}>
      <BackButton onPress={navigation.goBack} />
      <View style={[layout.gutters, layout.stack]}>
        <Title>{t('cards.add')}</Title>
        <Notice tone="accent" message={isLoading && t('cards.saving')} />
        <Notice message={problemText(error)} />
        {(fault || !token.data) && (
          <Pending
            error={token.isFetching ? undefined : fault}
            title={t('cards.formFailed')}
            onRetry={retry}
          />
        )}
      </View>
      {!fault && token.data && (
        <View style={[layout.fill, { paddingBottom }]}>
          <CardForm
            key={attempt}
            clientToken={token.data.clientToken}
            onNonce={save}
            onFailure={() => setPageFailed(true)}
          />
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
