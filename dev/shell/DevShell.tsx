import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '../../app/App';
import type { DevServices } from '../services/createDevServices';
import { AccountPicker } from './AccountPicker';
import { ApproximateScoreLabel } from './ApproximateScoreLabel';
import { COLORS } from './colors';
import { DevMenu } from './DevMenu';

export function DevShell({ services }: { services: DevServices }): ReactElement {
  const [appKey, setAppKey] = useState(0);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <SafeAreaProvider>
      <App key={appKey} services={services} />
      <ApproximateScoreLabel localScores={services.localScores} />
      <Pressable
        role="button"
        aria-label="Open dev menu"
        testID="dev-overlay"
        style={styles.handle}
        onPress={() => setIsMenuOpen(true)}
      >
        <View style={styles.handleBar} />
      </Pressable>
      {isMenuOpen && (
        <DevMenu
          services={services}
          remountApp={() => setAppKey((key) => key + 1)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <AccountPicker testLogin={services.testLogin} />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  // No wider than the screen margin, so that it covers none of the app's controls.
  handle: {
    position: 'absolute',
    top: '38%',
    right: 0,
    width: 16,
    height: 88,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  handleBar: {
    width: 5,
    height: 44,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: COLORS.handle,
  },
});
