import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { OverlayHost } from '../components/overlay/OverlayHost';
import { createOverlayStore } from '../components/overlay/overlayStore';
import { OverlayContext } from '../components/overlay/useOverlay';
import { FONT_FILES } from '../constants/typography';
import { createPermissionStore, PermissionContext } from '../hooks/usePermission';
import { ServicesContext } from '../hooks/useServices';
import { SessionContext, StoresContext } from '../hooks/useStores';
import type { Services } from '../services/types';
import { createSessionStore } from '../stores/sessionStore';
import { AppearanceProvider } from './AppearanceProvider';
import { FailureScreen } from './failure/FailureScreen';
import { ProfileNavigator } from './navigation/ProfileNavigator';
import { ThemedNavigationContainer } from './navigation/ThemedNavigationContainer';
import { SignInScreen } from './signIn/SignInScreen';

export function App({ services }: { services: Services }): ReactNode {
  const [sessionStore] = useState(() => createSessionStore(services));
  const [overlayStore] = useState(createOverlayStore);
  const [permissionStore] = useState(createPermissionStore);
  const { closeAllOverlays } = overlayStore.getState();
  const { status, stores, storesKey, restoreSession } = useStore(sessionStore);
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'loading';

  useEffect(() => void restoreSession(), [restoreSession]);

  // An overlay reads its profile's stores, so it closes in the same update that replaces them.
  useEffect(
    () =>
      sessionStore.subscribe((session, previousSession) => {
        if (session.stores !== previousSession.stores) closeAllOverlays();
      }),
    [closeAllOverlays, sessionStore],
  );

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <SessionContext value={sessionStore}>
          <StoresContext value={stores}>
            <PermissionContext value={permissionStore}>
              <OverlayContext value={overlayStore}>
                <AppearanceProvider stores={stores}>
                  <ErrorBoundary
                    fallbackRender={({ resetErrorBoundary }) => (
                      <FailureScreen onRetry={resetErrorBoundary} />
                    )}
                    onReset={closeAllOverlays}
                  >
                    <ThemedNavigationContainer key={storesKey}>
                      {status === 'failed' && (
                        <FailureScreen onRetry={() => void restoreSession()} />
                      )}
                      {status === 'signedOut' && <SignInScreen />}
                      {status === 'active' && <ProfileNavigator />}
                      <OverlayHost store={overlayStore} />
                    </ThemedNavigationContainer>
                  </ErrorBoundary>
                </AppearanceProvider>
              </OverlayContext>
            </PermissionContext>
          </StoresContext>
        </SessionContext>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
