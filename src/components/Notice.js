/** @import { Ref } from 'react' */
import { StyleSheet, View } from 'react-native';
import { colors, layout, space } from '../shared/theme.js';
import { Button } from './Button.js';
import { LiveRegion } from './LiveRegion.js';
import { Text } from './Text.js';

/** @typedef {{ title: string, onPress: () => unknown, disabled?: boolean }} NoticeAction */

const BRIEF_LINES = 4;

/**
 * A message beside the thing it is about. Shows nothing without one.
 * @param {object} props
 * @param {string | null | undefined | false} props.message
 * @param {'danger' | 'accent'} [props.tone]
 * @param {NoticeAction | false} [props.action]
 * @param {NoticeAction | false} [props.otherAction]
 * @param {string} [props.detail]
 * @param {boolean} [props.brief] Its height is bounded, for words that can be read in full elsewhere.
 * @param {Ref<View>} [props.ref]
 */
export function Notice({ message, tone = 'danger', action, otherAction, detail, brief, ref }) {
  if (!message) return null;
  return (
    <View ref={ref} style={[layout.spread, styles.notice, { borderLeftColor: colors[tone] }]}>
      <LiveRegion role="alert" message={message} style={styles.message}>
        <Text
          variant="small"
          tone={tone === 'danger' ? 'danger' : 'text'}
          numberOfLines={brief ? BRIEF_LINES : undefined}
        >
          {message}
        </Text>
        {detail && (
          <Text variant="small" tone="muted" numberOfLines={brief ? 1 : undefined}>
            {detail}
          </Text>
        )}
      </LiveRegion>
      {action && (
        <View>
          <Button kind="link" {...action} />
          {otherAction && <Button kind="link" {...otherAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderLeftWidth: 2, paddingLeft: space.md, paddingVertical: 2 },
  // The action stands beside the message unless that would leave the message less than this.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
});
