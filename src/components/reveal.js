// How an outcome comes into view, wherever its page or dialog has been scrolled to.
/** @import { RefObject } from 'react' */
/** @import { ScrollView, ScrollViewProps, View } from 'react-native' */
import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useRef } from 'react';
import { space } from '../shared/theme.js';
import { useActionScope } from './actions/actionContext.js';

export const RevealContext = createContext((/** @type {View} */ _view) => {});

/**
 * For whatever scrolls. `props` go on its scroll view, `content` on the one view inside that, and `reveal` into
 * `RevealContext`.
 * @param {RefObject<Pick<ScrollView, 'scrollTo'> | null>} scroller
 */
export function useRevealing(scroller) {
  const content = useRef(/** @type {View | null} */ (null));
  const port = useRef({ top: 0, height: 0 });

  const reveal = useCallback(
    (/** @type {View} */ view) => {
      if (!content.current) return;
      view.measureLayout(content.current, (_left, top, _width, height) => {
        const shown = port.current;
        if (top >= shown.top && top + height <= shown.top + shown.height) return;
        // As little way down the page as shows it whole, since what stands above it explains it.
        const y = Math.min(top, top + height + space.gutter - shown.height);
        scroller.current?.scrollTo({ y: Math.max(0, y), animated: false });
      });
    },
    [scroller],
  );

  /** @type {ScrollViewProps} */
  const props = {
    scrollEventThrottle: 50,
    onScroll: ({ nativeEvent }) => void (port.current.top = nativeEvent.contentOffset.y),
    onLayout: ({ nativeEvent }) => void (port.current.height = nativeEvent.layout.height),
  };
  return { props, content, reveal };
}

/**
 * Gives the ref of a view that is scrolled into sight whenever `news` changes to something. What it says as the screen
 * opens moves nothing, and what it says under a dialog or another screen waits for the rider to come back.
 * @param {string | null | undefined | false} news
 */
export function useReveal(news) {
  const view = useRef(/** @type {View | null} */ (null));
  const reveal = useContext(RevealContext);
  const { covered } = useActionScope();
  const inSight = useIsFocused() && !covered;
  const told = useRef(news);
  useEffect(() => {
    if (!inSight || told.current === news) return;
    told.current = news;
    if (news && view.current) reveal(view.current);
  }, [news, inSight, reveal]);
  return view;
}
