/** @import { ReactNode } from 'react' */
/** @import { State } from '../redux/store.js' */
/** @import { Routes } from '../shared/types.js' */
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { AppFrame } from '../components/AppFrame.js';
import { CrashScreen } from '../components/CrashScreen.js';
import { useConnectionWatch } from '../redux/hooks/useConnectionWatch.js';
import { useRevocation } from '../redux/hooks/useRevocation.js';
import { useAppSelector } from '../redux/hooks/useStore.js';
import { selectOnline } from '../redux/selectors.js';
import { fullNameOf } from '../shared/rules/names.js';
import { colors, layout } from '../shared/theme.js';
import { linking } from './linking.js';
import { SCREEN_NAMES, SCREENS } from './screens.js';
import { SessionTasks } from './SessionTasks.js';

const Stack = /** @type {ReturnType<typeof createStackNavigator<Routes>>} */ (createStackNavigator());

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.ground, card: colors.ground, primary: colors.accent },
};

// In a browser a card that is not told to fill its parent grows with its content and never scrolls.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: layout.screen };

/** @param {State} state */
function selectStage({ session, saved: { owner } }) {
  if (!session.restored) return 'starting';
  if (!session.token) return 'signedOut';
  return owner?.phoneE164 && fullNameOf(owner) ? 'ready' : 'setup';
}

/** @param {{ children: ReactNode }} props */
function ConnectedFrame({ children }) {
  useConnectionWatch();
  useRevocation();
  const online = useAppSelector(selectOnline);
  const sandbox = useAppSelector((state) => state.connection.sandbox);
  return (
    <AppFrame offline={!online} sandbox={sandbox}>
      {children}
    </AppFrame>
  );
}

export function RootNavigator() {
  const { t } = useTranslation();
  const stage = useAppSelector(selectStage);
  const [crashed, setCrashed] = useState(false);
  if (stage === 'starting') return null;
  const names = SCREEN_NAMES.filter((name) => SCREENS[name].stage === stage);
  return (
    <ConnectedFrame>
      <ErrorBoundary FallbackComponent={CrashScreen} onReset={() => setCrashed(true)}>
        <NavigationContainer
          theme={THEME}
          linking={linking}
          // After a crash the URL would lead straight back to the screen that failed.
          initialState={crashed ? { routes: [{ name: names[0] }] } : undefined}
          documentTitle={{ formatter: () => t('app.name') }}
        >
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {names.map((name) => (
              <Stack.Screen key={name} name={name} getComponent={SCREENS[name].load} />
            ))}
          </Stack.Navigator>
          {stage === 'ready' && <SessionTasks />}
        </NavigationContainer>
      </ErrorBoundary>
    </ConnectedFrame>
  );
}
