/** @import { FallbackProps } from 'react-error-boundary' */
import { useTranslation } from 'react-i18next';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/**
 * Takes the place of a screen that could not be drawn.
 * @param {FallbackProps} props
 */
export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button title={t('crash.restart')} onPress={resetErrorBoundary} />}>
      <EmptyState icon="alert-circle-outline" title={t('crash.title')} hint={t('crash.hint')} />
    </Screen>
  );
}
