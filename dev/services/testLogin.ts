import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RequestGoogleIdToken } from '../../services/firebase/auth';

/** The claims of a Google ID token. */
interface TestAccount {
  sub: string;
  name: string;
  email: string;
}

export const TEST_ACCOUNTS: TestAccount[] = [
  { sub: 'test-learner-1', name: 'Test Learner 1', email: 'learner1@example.com' },
  { sub: 'test-learner-2', name: 'Test Learner 2', email: 'learner2@example.com' },
];

type LoginChoice = TestAccount | 'cancel' | 'refuse';

export interface TestLogin {
  /** `submitChoice` is set while a sign-in waits for the account picker. */
  store: StoreApi<{ submitChoice: ((choice: LoginChoice) => void) | null }>;
  requestGoogleIdToken: RequestGoogleIdToken;
}

/** Replaces Google's sign-in page. The Auth emulator accepts JSON claims as an ID token. */
export function createTestLogin(): TestLogin {
  const store: TestLogin['store'] = createStore(() => ({ submitChoice: null }));

  return {
    store,
    requestGoogleIdToken: async () => {
      const choice = await new Promise<LoginChoice>((resolve) => {
        store.setState({ submitChoice: resolve });
      });
      store.setState({ submitChoice: null });

      if (choice === 'cancel') return null;
      if (choice === 'refuse') throw new Error('The test login was refused');
      return JSON.stringify({ ...choice, email_verified: true });
    },
  };
}
