/** @import { ReactNode } from 'react' */
/** @import { ToastConfigParams } from 'react-native-toast-message' */
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { colors, layout, size, space } from '../shared/theme.js';
import { Icon } from './Icon.js';
import { LiveRegion } from './LiveRegion.js';
import { Notice } from './Notice.js';
import { TapShield } from './TapShield.js';
import { Text } from './Text.js';

/** @param {ToastConfigParams<unknown>} params */
const renderToast = ({ isVisible, text1 }) =>
  isVisible && (
    <View style={styles.toast}>
      <Notice message={text1} tone="accent" />
    </View>
  );

const TOASTS = { info: renderToast };

/**
 * What surrounds every screen: the status bar's room, the offline banner, the sandbox mark and toasts.
 * @param {{ offline: boolean, sandbox: boolean, children: ReactNode }} props
 */
export function AppFrame({ offline, sandbox, children }) {
  const { t } = useTranslation();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" style={[layout.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {offline && (
        <LiveRegion
          role="alert"
          message={t('app.offline')}
          style={[layout.row, layout.gutters, styles.banner]}
        >
          <Icon name="cloud-offline-outline" tone="ground" size={16} />
          <Text variant="small" tone="ground" style={layout.shrink}>
            {t('app.offline')}
          </Text>
        </LiveRegion>
      )}
      <View style={layout.fill}>
        {children}
        {sandbox && (
          <Text variant="label" tone="muted" maxFontSizeMultiplier={1} style={styles.sandbox}>
            {t('app.sandbox')}
          </Text>
        )}
        <View style={styles.toasts}>
          <Toast config={TOASTS} topOffset={0} swipeable={false} />
        </View>
      </View>
      <TapShield />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { justifyContent: 'center', gap: space.sm, paddingVertical: 6, backgroundColor: colors.text },
  sandbox: { position: 'absolute', top: 1, alignSelf: 'center', fontSize: 10, pointerEvents: 'none' },
  // Taps pass through a toast, so it never stands between the rider and the back button.
  toasts: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  toast: {
    alignSelf: 'stretch',
    justifyContent: 'center',
    marginHorizontal: space.sm,
    padding: space.md,
    borderWidth: 1,
    borderRadius: size.radius,
    borderColor: colors.edge,
    backgroundColor: colors.raised,
    pointerEvents: 'none',
  },
});
