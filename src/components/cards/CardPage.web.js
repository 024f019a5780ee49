/** @import { CardPageProps } from './cardPages.js' */
import { useEffect, useRef } from 'react';
import { messageIn, REFUSED } from './cardPages.js';

/** @param {CardPageProps} props */
export function CardPage({ title, address, refusals = 0, onMessage }) {
  const frame = useRef(/** @type {HTMLIFrameElement | null} */ (null));

  useEffect(() => {
    /** @param {MessageEvent} event */
    function receive({ source, origin, data }) {
      const message = source === frame.current?.contentWindow && messageIn(origin, data);
      if (message) onMessage(message);
    }
    window.addEventListener('message', receive);
    return () => window.removeEventListener('message', receive);
  }, [onMessage]);

  useEffect(() => {
    if (refusals > 0) frame.current?.contentWindow?.postMessage(REFUSED, window.location.origin);
  }, [refusals]);

  return <iframe ref={frame} title={title} src={address} style={{ flex: 1, border: 0 }} />;
}
