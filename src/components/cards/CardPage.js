/** @import { CardPageProps } from './cardPages.js' */
import { WebView } from 'react-native-webview';
import { layout } from '../../shared/theme.js';
import { messageIn } from './cardPages.js';

/** A bank's frames can come from anywhere. Other schemes go to the phone, which may open the bank's app. */
const FRAME_SOURCES = ['https://*', 'http://*', 'about:*', 'blob:*', 'data:*'];

/**
 * The card's number and the bank's challenge stay inside the page; only a nonce comes out.
 * @param {CardPageProps} props
 */
export function CardPage({ title, address, onMessage, onFailure }) {
  return (
    <WebView
      aria-label={title}
      source={{ uri: address }}
      originWhitelist={FRAME_SOURCES}
      style={layout.screen}
      onError={onFailure}
      onHttpError={onFailure}
      onMessage={({ nativeEvent: { url, data } }) => {
        const message = messageIn(url, data);
        if (message) onMessage(message);
      }}
    />
  );
}
