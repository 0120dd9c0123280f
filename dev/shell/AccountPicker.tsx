import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { TEST_ACCOUNTS, type TestLogin } from '../services/testLogin';
import { DevButton } from './DevButton';
import { DevSection } from './DevSection';
import { DevSheet } from './DevSheet';

export function AccountPicker({ testLogin }: { testLogin: TestLogin }): ReactElement | null {
  const { submitChoice } = useStore(testLogin.store);
  if (!submitChoice) return null;

  return (
    <DevSheet title="Test login" onClose={() => submitChoice('cancel')}>
      <DevSection title="Choose an account" description="Signs in to the Auth emulator.">
        {TEST_ACCOUNTS.map((account) => (
          <DevButton key={account.sub} label={account.name} onPress={() => submitChoice(account)} />
        ))}
      </DevSection>
      <DevSection title="Other outcomes" description="Ends the sign-in without an account.">
        <DevButton label="Cancel sign-in" onPress={() => submitChoice('cancel')} />
        <DevButton label="Refuse sign-in" onPress={() => submitChoice('refuse')} />
      </DevSection>
    </DevSheet>
  );
}
