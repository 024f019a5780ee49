/** @import { Reservation } from '../../shared/rules/types.js' */
/** @import { ThreadView } from './useThread.js' */
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { DiscardGuard } from '../../components/actions/DiscardGuard.js';
import { useGuard } from '../../components/actions/useGuard.js';
import { Chip, Chips } from '../../components/Chips.js';
import { Icon } from '../../components/Icon.js';
import { Notice } from '../../components/Notice.js';
import { Tappable } from '../../components/Tappable.js';
import { problemText } from '../../shared/problem.js';
import { characterCount, messageField } from '../../shared/rules/inputs.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { isBeforeBoarding } from '../../shared/rules/status.js';
import { colors, layout, size, space, type } from '../../shared/theme.js';

const AT_THE_KERB = /** @type {const} */ (['coming', 'here', 'where', 'late']);
const AFTERWARDS = /** @type {const} */ (['lost', 'thanks']);
const ONE_LINE = 48;
const TALLEST = 120;

/**
 * One tap sends one. They wait a moment after each message, so that a double tap sends no second.
 * @param {{ ride: Reservation, thread: ThreadView }} props
 */
function QuickReplies({ ride, thread }) {
  const { t } = useTranslation();
  const replies = isBeforeBoarding(ride.status) ? AT_THE_KERB : AFTERWARDS;
  const guarded = useGuard([thread.written, replies]);
  return (
    <Chips role="group" tabIndex={0} aria-label={t('messages.quickReplies')}>
      {replies.map((name) => {
        const text = t(`messages.quick.${name}`);
        return <Chip key={name} title={text} disabled={guarded} onPress={() => thread.send(text)} />;
      })}
    </Chips>
  );
}

/**
 * It never locks, so the keyboard stays open from one message to the next, offline too.
 * @param {{ ride: Reservation, thread: ThreadView }} props
 */
export function Composer({ ride, thread }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  // On phones the field grows by itself.
  const [grownTo, setGrownTo] = useState(ONE_LINE);
  const text = messageField.cast(typed);
  const tooLong = characterCount(text) > LIMITS.messageLength;
  const hasQuickReplies = isBeforeBoarding(ride.status) || ride.status === 'COMPLETED';
  const ready = !thread.obstacle && messageField.isValidSync(typed);

  function send() {
    thread.send(text);
    setTyped('');
    setGrownTo(ONE_LINE);
  }

  return (
    <>
      <Notice message={problemText(thread.obstacle ?? (tooLong ? 'MESSAGE_TOO_LONG' : null))} />
      {!thread.obstacle && hasQuickReplies && <QuickReplies ride={ride} thread={thread} />}
      {(!thread.obstacle || typed !== '') && (
        <View style={styles.line}>
          <TextInput
            multiline
            aria-label={t('messages.field')}
            aria-invalid={tooLong}
            placeholder={t('messages.field')}
            placeholderTextColor={colors.muted}
            selectionColor={colors.accent}
            keyboardAppearance="dark"
            maxFontSizeMultiplier={1.5}
            value={typed}
            onChangeText={setTyped}
            onContentSizeChange={({ nativeEvent }) => setGrownTo(nativeEvent.contentSize.height)}
            style={[
              layout.field,
              styles.input,
              Platform.OS === 'web' && { height: typed === '' ? ONE_LINE : grownTo },
            ]}
          />
          <Tappable
            label={t('messages.send')}
            disabled={!ready}
            onPress={send}
            style={[layout.target, styles.send, ready && styles.ready]}
            pressedStyle={styles.pressed}
          >
            <Icon name="arrow-up-outline" tone={ready ? 'ground' : 'muted'} size={22} />
          </Tappable>
        </View>
      )}
      <DiscardGuard when={text !== ''} />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: ONE_LINE,
    maxHeight: TALLEST,
    paddingTop: 10,
    paddingBottom: 10,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
  send: { width: ONE_LINE, height: ONE_LINE, borderRadius: size.radius, backgroundColor: colors.raised },
  ready: { backgroundColor: colors.accent },
  pressed: { backgroundColor: colors.accentPressed },
});
