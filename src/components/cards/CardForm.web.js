/** @import { CardFormProps } from './cardFormPage.js' */
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { cardFormAddress, nonceIn } from './cardFormPage.js';

/** @param {CardFormProps} props */
export function CardForm({ clientToken, onNonce }) {
  const { t } = useTranslation();

  useEffect(() => {
    /** @param {MessageEvent} event */
    function receive({ origin, data }) {
      const nonce = nonceIn(origin, data);
      if (nonce) onNonce(nonce);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onNonce]);

  return <iframe title={t('cards.form')} src={cardFormAddress(clientToken)} style={{ flex: 1, border: 0 }} />;
}
