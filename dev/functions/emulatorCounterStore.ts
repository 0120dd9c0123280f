import { OAuth2Client } from 'google-auth-library';

import {
  type CounterStore,
  createFirestoreCounterStore,
} from '../../functions/src/quota/counterStore';

/** The production counter store, pointed at the Firestore emulator with its admin token. */
export function createEmulatorCounterStore(): CounterStore {
  return createFirestoreCounterStore({
    origin: `http://${process.env.FIRESTORE_EMULATOR_HOST}`,
    auth: new OAuth2Client({ credentials: { access_token: 'owner' } }),
  });
}
