/** @import { AppStore } from './src/redux/store.js' */
// Hermes has no Intl.PluralRules, and i18next needs it. Where there is one, this leaves it alone.
import 'intl-pluralrules';
import { useFonts } from 'expo-font';
import { I18nextProvider } from 'react-i18next';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { RootNavigator } from './src/navigation/RootNavigator.js';
import { i18n } from './src/shared/text/i18n.js';
import { fontFiles, layout } from './src/shared/theme.js';

/** @param {{ store: AppStore }} props */
export function App({ store }) {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  return (
    <GestureHandlerRootView style={layout.screen}>
      <StatusBar barStyle="light-content" />
      <Provider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>{(fontsLoaded || fontError) && <RootNavigator />}</KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </Provider>
    </GestureHandlerRootView>
  );
}
