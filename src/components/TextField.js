/** @import { ReactNode, Ref } from 'react' */
/** @import { TextInputProps } from 'react-native' */
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { i18n } from '../shared/text/i18n.js';
import { colors, layout, space, type } from '../shared/theme.js';
import { useActionScope, useLocked } from './actions/actionContext.js';
import { Notice } from './Notice.js';
import { Text } from './Text.js';

/**
 * @typedef {TextInputProps & {
 *   label: string,
 *   error?: string,
 *   counter?: string,
 *   before?: ReactNode,
 *   after?: ReactNode,
 *   ref?: Ref<TextInput>,
 * }} TextFieldProps
 */

/** @param {TextFieldProps} props */
export function TextField({ label, error, counter, before, after, onBlur, onChangeText, ...rest }) {
  const [focused, setFocused] = useState(false);
  const locked = useLocked();
  const { onInput } = useActionScope();
  return (
    <View style={styles.field}>
      <View style={layout.spread}>
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
        {counter && (
          <Text variant="small" tone="muted" figures>
            {counter}
          </Text>
        )}
      </View>
      <View style={styles.line}>
        {before}
        <TextInput
          aria-label={label}
          accessibilityLanguage={i18n.language}
          aria-invalid={Boolean(error)}
          readOnly={locked}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.muted}
          selectionColor={colors.accent}
          onChangeText={(text) => {
            onInput();
            onChangeText?.(text);
          }}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[
            layout.field,
            styles.input,
            rest.multiline && styles.multiline,
            focused && styles.focused,
            Boolean(error) && styles.invalid,
          ]}
          {...rest}
        />
        {after}
      </View>
      <Notice message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  // No line height: iOS would push a single line of text off centre.
  input: {
    flexGrow: 1,
    flexBasis: 170,
    minWidth: 0,
    color: colors.text,
    fontFamily: type.body.fontFamily,
    fontSize: type.body.fontSize,
  },
  multiline: { minHeight: 84, paddingTop: space.md, paddingBottom: space.md, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
});
