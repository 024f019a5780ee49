/** @import { Line } from './useThread.js' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '../../components/actions/ActionButton.js';
import { Button } from '../../components/Button.js';
import { Text } from '../../components/Text.js';
import { problemText } from '../../shared/problem.js';
import { colors, layout, size, space } from '../../shared/theme.js';

/**
 * One message and, if it is the rider's, how far it has come.
 * @param {{ line: Line, time: string, onRetry?: () => void, onDiscard: () => void }} props
 */
export function Bubble({ line: { from, text, state, unsent }, time, onRetry, onDiscard }) {
  const { t } = useTranslation();
  const own = from === 'RIDER';
  const progress = t(state === 'SENDING' ? 'actions.sendMessage' : `messages.states.${state}`);
  return (
    <View style={[styles.message, own && styles.own]}>
      <View
        accessible
        role="group"
        aria-label={t(`messages.from.${from}`, { text })}
        style={[styles.bubble, own ? styles.ownBubble : styles.reply]}
      >
        <Text>{text}</Text>
      </View>
      <Text
        variant="small"
        tone={state === 'FAILED' ? 'danger' : 'muted'}
        figures
        style={own && styles.right}
      >
        {own ? `${time} · ${progress}` : time}
      </Text>
      {unsent?.refusal && (
        <Text variant="small" tone="danger" style={styles.right}>
          {problemText(unsent.refusal)}
        </Text>
      )}
      {(unsent?.refusal || onRetry) && (
        <View style={[layout.row, styles.remedies]}>
          {unsent && (
            <ActionButton kind="link" title={t('messages.discard')} terms={[]} onPress={onDiscard} />
          )}
          {onRetry && <Button kind="link" title={t('common.retry')} onPress={onRetry} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: space.xs, paddingRight: space.xxl },
  own: { alignItems: 'flex-end', paddingRight: 0, paddingLeft: space.xxl },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: size.radius,
  },
  ownBubble: { backgroundColor: colors.raised },
  reply: { borderLeftWidth: 2, borderLeftColor: colors.accent, backgroundColor: colors.surface },
  right: { textAlign: 'right' },
  remedies: { gap: space.xl },
});
