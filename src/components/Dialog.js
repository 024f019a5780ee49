/** @import { ReactNode } from 'react' */
/** @import { ActionState } from '../shared/types.js' */
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBottomPadding } from '../shared/hooks/useBottomPadding.js';
import { colors, layout, size, space } from '../shared/theme.js';
import { holdsRider, NO_ACTION, useActionScope } from './actions/actionContext.js';
import { ActionScope } from './actions/ActionScope.js';
import { IconButton } from './IconButton.js';
import { RevealContext, useRevealing } from './reveal.js';
import { TapShield } from './TapShield.js';
import { Text } from './Text.js';

/**
 * A panel over the screen that holds focus for as long as it is rendered.
 * @param {{ title: string, onClose: () => void, action?: ActionState, tall?: boolean, children: ReactNode }} props
 *   `tall` fills the screen, for a list that would otherwise change height as it is filtered.
 */
export function Dialog({ title, onClose, action = NO_ACTION, tall, children }) {
  const { t } = useTranslation();
  const paddingTop = useSafeAreaInsets().top + space.xl;
  const paddingBottom = useBottomPadding();
  const scroller = useRef(/** @type {ScrollView | null} */ (null));
  const revealing = useRevealing(scroller);
  const { setCovered } = useActionScope();
  useEffect(() => {
    setCovered(true);
    return () => setCovered(false);
  }, [setCovered]);

  function close() {
    if (!holdsRider(action)) onClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={close}
    >
      <ActionScope action={action}>
        <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop }]}>
          <View onAccessibilityEscape={close} style={[styles.panel, tall && layout.fill]}>
            <View style={[layout.row, styles.header]}>
              <Text role="heading" aria-level={1} variant="heading" style={styles.title}>
                {title}
              </Text>
              <IconButton leaves icon="close-outline" label={t('common.close')} onPress={onClose} />
            </View>
            <ScrollView ref={scroller} {...revealing.props} tabIndex={0} keyboardShouldPersistTaps="handled">
              <View ref={revealing.content} style={[layout.gutters, styles.content, { paddingBottom }]}>
                <RevealContext value={revealing.reveal}>{children}</RevealContext>
              </View>
            </ScrollView>
          </View>
        </KeyboardAvoidingView>
      </ActionScope>
      <TapShield />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopWidth: 1,
    borderTopColor: colors.accent,
    backgroundColor: colors.surface,
  },
  // In a browser a long word would otherwise widen the title, and push Close off the screen.
  title: { flex: 1, minWidth: 0 },
  header: { gap: 0, paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.md },
  content: { gap: space.lg },
});
