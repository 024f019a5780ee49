/** @import { ReactNode } from 'react' */
/** @import { IconName } from './Icon.js' */
/** @import { Tone } from './Text.js' */
import { StyleSheet, View } from 'react-native';
import { layout, size, space } from '../shared/theme.js';
import { Icon } from './Icon.js';
import { Tappable } from './Tappable.js';
import { Text } from './Text.js';

/**
 * One line of a list. With `checked` it is one of a group of choices.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.detail]
 * @param {string} [props.label]
 * @param {string} [props.language] The title's, where it is not the app's.
 * @param {IconName} [props.icon]
 * @param {Tone} [props.tone]
 * @param {boolean} [props.checked]
 * @param {boolean} [props.disabled]
 * @param {boolean} [props.guarded] Disabled for a moment only, so it keeps its colours.
 * @param {boolean} [props.actsAtOnce] It leads to no other screen, so it has no chevron.
 * @param {() => unknown} [props.onPress]
 * @param {ReactNode} [props.accessory] A control of its own, in place of the chevron.
 * @param {ReactNode} [props.below] A lesser action, under the text.
 */
export function Row({
  title,
  detail,
  label,
  language,
  icon,
  tone,
  checked,
  disabled,
  guarded,
  actsAtOnce,
  onPress,
  accessory,
  below,
}) {
  const isChoice = checked !== undefined;
  const style = [layout.row, styles.body, Boolean(below) && styles.above];
  const content = (
    <>
      {icon && <Icon name={icon} tone={tone} />}
      <View style={layout.fill}>
        <Text {...(language && { lang: language })} tone={disabled ? 'muted' : tone}>
          {title}
        </Text>
        {Boolean(detail) && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </View>
      {isChoice && (
        <Icon name={checked ? 'radio-button-on' : 'radio-button-off'} tone={checked ? 'accent' : 'muted'} />
      )}
      {onPress && !isChoice && !accessory && !actsAtOnce && <Icon name="chevron-forward-outline" size={16} />}
    </>
  );
  return (
    <View style={layout.ruleBelow}>
      <View style={layout.row}>
        {onPress ? (
          <Tappable
            role={isChoice ? 'radio' : 'button'}
            aria-checked={checked}
            label={label}
            {...(language && { accessibilityLanguage: language })}
            disabled={disabled || guarded}
            onPress={onPress}
            style={style}
          >
            {content}
          </Tappable>
        ) : (
          <View style={style}>{content}</View>
        )}
        {accessory}
      </View>
      {below && <View style={styles.below}>{below}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, minHeight: size.control, paddingVertical: space.md },
  above: { paddingBottom: 0 },
  below: { alignItems: 'flex-start', paddingLeft: 32 },
});
