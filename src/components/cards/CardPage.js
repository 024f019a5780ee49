/** @import { CardPageProps } from './cardPages.js' */
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';
import { layout } from '../../shared/theme.js';
import { addressesOutside, isForFrame } from './bankLinks.js';
import { isOwn, messageIn, REFUSED } from './cardPages.js';

/** The web view would judge any other address by itself, and it drops the schemes that the app has not declared. */
const EVERY_ADDRESS = ['*'];

/**
 * The card's number and the bank's challenge stay inside the page; only a nonce comes out.
 * @param {CardPageProps} props
 */
export function CardPage({ title, address, refusals = 0, onMessage, onFailure, onLink }) {
  const view = useRef(/** @type {WebView | null} */ (null));

  useEffect(() => {
    if (refusals > 0)
      view.current?.injectJavaScript(`window.postMessage("${REFUSED}", location.origin); true;`);
  }, [refusals]);

  /** @param {string} url */
  const leaveFor = (url) => onLink?.(addressesOutside(url));

  /** @param {{ url: string, isTopFrame: boolean }} request */
  function mayLoad({ url, isTopFrame }) {
    // The check would be lost with its page. Android cannot tell, since it calls every frame the top one.
    const replacesPage = Platform.OS === 'ios' && isTopFrame && /^http/i.test(url) && !isOwn(url);
    if (isForFrame(url) && !replacesPage) return true;
    leaveFor(url);
    return false;
  }

  return (
    <WebView
      ref={view}
      aria-label={title}
      source={{ uri: address }}
      originWhitelist={EVERY_ADDRESS}
      style={layout.screen}
      onShouldStartLoadWithRequest={mayLoad}
      onOpenWindow={({ nativeEvent }) => leaveFor(nativeEvent.targetUrl)}
      onError={onFailure}
      onHttpError={onFailure}
      onMessage={({ nativeEvent: { url, data } }) => {
        const message = messageIn(url, data);
        if (message) onMessage(message);
      }}
    />
  );
}
