/** @import { CardFormProps } from './cardFormPage.js' */
import { useTranslation } from 'react-i18next';
import { WebView } from 'react-native-webview';
import { layout } from '../../shared/theme.js';
import { cardFormAddress, nonceIn } from './cardFormPage.js';

/**
 * Braintree's Hosted Fields. The card number stays inside the page; only a nonce comes out.
 * @param {CardFormProps} props
 */
export function CardForm({ clientToken, onNonce, onFailure }) {
  const { t } = useTranslation();
  return (
    <WebView
      aria-label={t('cards.form')}
      source={{ uri: cardFormAddress(clientToken) }}
      style={layout.screen}
      onError={onFailure}
      onHttpError={onFailure}
      onMessage={({ nativeEvent: { url, data } }) => {
        const nonce = nonceIn(url, data);
        if (nonce) onNonce(nonce);
      }}
    />
  );
}
