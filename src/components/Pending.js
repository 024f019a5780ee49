import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { problemText } from '../shared/problem.js';
import { colors, layout, size, space } from '../shared/theme.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/**
 * Stands where content has yet to arrive: its outline while it loads, or why it did not.
 * @param {{ error?: { code?: string }, title?: string, onRetry?: () => unknown }} props
 */
export function Pending({ error, title, onRetry }) {
  const { t } = useTranslation();
  if (error) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={title ?? t('common.notLoaded')}
        hint={problemText(error)}
      >
        {onRetry && <Button kind="quiet" title={t('common.retry')} onPress={onRetry} />}
      </EmptyState>
    );
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      {[0, 1, 2].map((row) => (
        <View key={row} style={[layout.ruleBelow, styles.row]}>
          <Placeholder width="46%" />
          <Placeholder width="78%" />
        </View>
      ))}
    </View>
  );
}

/** @param {{ width: number | `${number}%` }} props */
export function Placeholder({ width }) {
  return <View style={[styles.bar, { width }]} />;
}

const styles = StyleSheet.create({
  row: { gap: space.md, paddingVertical: space.gutter },
  bar: { height: 12, borderRadius: size.radius, backgroundColor: colors.line },
});
