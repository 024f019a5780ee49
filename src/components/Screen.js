/** @import { ReactNode, RefObject } from 'react' */
/** @import { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller' */
/** @import { ActionState } from '../shared/types.js' */
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useBottomPadding } from '../shared/hooks/useBottomPadding.js';
import { layout, space } from '../shared/theme.js';
import { ActionScope } from './actions/ActionScope.js';
import { BackButton } from './BackButton.js';
import { Footer } from './Footer.js';
import { RevealContext, useRevealing } from './reveal.js';
import { Title } from './Title.js';

/**
 * A scrolling page whose footer rides above the keyboard.
 * @param {object} props
 * @param {string} [props.title]
 * @param {ActionState} [props.action]
 * @param {() => void} [props.onBack]
 * @param {ReactNode} [props.header] Stays above the scrolling part.
 * @param {ReactNode} [props.footer]
 * @param {RefObject<KeyboardAwareScrollViewRef | null>} [props.scroller]
 * @param {ReactNode} [props.children]
 */
export function Screen({ title, action, onBack, header, footer, scroller, children }) {
  const bottomPadding = useBottomPadding();
  const [footerHeight, setFooterHeight] = useState(0);
  const ownScroller = useRef(/** @type {KeyboardAwareScrollViewRef | null} */ (null));
  const ref = scroller ?? ownScroller;
  const revealing = useRevealing(ref);
  return (
    <ActionScope action={action}>
      <View style={layout.screen}>
        {onBack && <BackButton onPress={onBack} />}
        {header}
        <KeyboardAwareScrollView
          ref={ref}
          {...revealing.props}
          tabIndex={0}
          style={layout.fill}
          bottomOffset={(footer ? footerHeight : 0) + space.xxl}
          keyboardShouldPersistTaps="handled"
        >
          <View
            ref={revealing.content}
            style={[layout.gutters, styles.content, { paddingBottom: space.md + bottomPadding }]}
          >
            {title !== undefined && <Title>{title}</Title>}
            <RevealContext value={revealing.reveal}>{children}</RevealContext>
          </View>
        </KeyboardAwareScrollView>
        {footer && (
          <KeyboardStickyView offset={{ opened: bottomPadding - space.md }}>
            <Footer onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
              {footer}
            </Footer>
          </KeyboardStickyView>
        )}
      </View>
    </ActionScope>
  );
}

const styles = StyleSheet.create({ content: { gap: space.gutter } });
