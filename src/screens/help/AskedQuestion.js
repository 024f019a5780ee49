/** @import { Question } from '../../shared/rules/types.js' */
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text.js';
import { useLocale } from '../../shared/hooks/useLocale.js';
import { capitalised, formatInstant } from '../../shared/text/format.js';
import { colors, layout, space } from '../../shared/theme.js';

/** @param {{ question: Question, timezone: string }} props */
export function AskedQuestion({ question: { kind, text, at, answer }, timezone }) {
  const locale = useLocale();
  const { t } = locale;
  return (
    <View accessible style={[layout.ruleBelow, styles.question]}>
      <View style={layout.spread}>
        <Text variant="small" tone="muted">
          {t(`help.topics.${kind}`)}
        </Text>
        <Text variant="small" tone="muted">
          {capitalised(formatInstant(locale, at, timezone, 'day'))}
        </Text>
      </View>
      <Text>{text}</Text>
      <View style={[styles.answer, answer !== null && styles.answered]}>
        <Text variant="small" tone={answer === null ? 'muted' : 'accent'}>
          {t(answer === null ? 'help.waiting' : 'help.answer')}
        </Text>
        {answer !== null && <Text>{answer}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: space.sm, paddingTop: space.sm, paddingBottom: space.lg },
  answer: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.line },
  answered: { borderLeftColor: colors.accent },
});
