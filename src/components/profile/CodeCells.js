/** @import { TextInput } from 'react-native' */
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { codeIn } from '../../shared/rules/inputs.js';
import { LIMITS } from '../../shared/rules/limits.js';
import { colors, layout, space } from '../../shared/theme.js';
import { useLocked } from '../actions/actionContext.js';
import { Text } from '../Text.js';

/**
 * A whole code that is pasted after some digits takes their place.
 * @param {string} text What the field now holds.
 * @param {string} before
 */
function codeAfterTyping(text, before) {
  const added = text.startsWith(before) ? codeIn(text.slice(before.length)) : '';
  return added.length === LIMITS.codeLength ? added : codeIn(text).slice(0, LIMITS.codeLength);
}

/** @param {{ code: string, onChange: (code: string) => void, onSubmit: () => void }} props */
export function CodeCells({ code, onChange, onSubmit }) {
  const { t } = useTranslation();
  const locked = useLocked();
  const input = useRef(/** @type {TextInput | null} */ (null));
  // A phone takes the keyboard away from a field that is locked.
  const awaitsCode = !locked && code === '';
  useEffect(() => {
    if (awaitsCode) input.current?.focus();
  }, [awaitsCode]);

  return (
    <CodeField
      ref={input}
      aria-label={t('signIn.code')}
      value={code}
      onChangeText={(text) => onChange(codeAfterTyping(text, code))}
      onSubmitEditing={onSubmit}
      cellCount={LIMITS.codeLength}
      // The library's own limit would cut a pasted sentence short of its code.
      maxLength={undefined}
      readOnly={locked}
      autoFocus
      inputMode="numeric"
      keyboardAppearance="dark"
      autoComplete="one-time-code"
      rootStyle={styles.cells}
      textInputStyle={styles.input}
      renderCell={({ index, symbol, isFocused }) => (
        <View key={index} aria-hidden style={[layout.field, styles.cell, isFocused && styles.focused]}>
          <Text variant="heading" figures>
            {symbol}
          </Text>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.sm },
  // The cells show the digits; the real input lies unseen over them.
  input: { color: 'transparent' },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 0 },
  focused: { borderColor: colors.accent },
});
