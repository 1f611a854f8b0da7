import { isConnectionError } from '@/api/api-error';
import {
  createSession,
  deleteCurrentUser,
  deleteSession,
  fetchCurrentUser,
  fetchEntitlement,
} from '@/api/auth';
import { logFailure, runDetached } from '@/lib/logging';
import { isDriver, isStaff } from '@/lib/roles';
import { resetUserStores } from '@/stores';
import { startOnboarding } from '@/stores/onboarding';
import { removeEntries } from '@/stores/upload-queue';

import type { ServiceContext } from './context';

export interface SessionService {
  signIn(phone: string, code: string): Promise<void>;
  /** Also works offline. Discards the user's queued incidents, so warn the user first. */
  signOut(): Promise<void>;
  /** Signs out once the server has deleted the account. */
  deleteAccount(): Promise<void>;
  /** Reloads a driver's profile and entitlement. The stored ones stay if that fails. */
  refreshAccount(): Promise<void>;
  handleUnauthenticated(): void;
}

function logUnlessOffline(operation: string, error: unknown): void {
  if (!isConnectionError(error)) {
    logFailure(operation, error);
  }
}

export function createSessionService(context: ServiceContext): SessionService {
  const { api, transport, stores, queryClient } = context;
  // A deletion request got no response, so the server may or may not have deleted the account.
  let hasUnconfirmedDeletion = false;

  function clearUserData(): void {
    resetUserStores(stores);
    queryClient.clear();
  }

  async function refreshAccount(): Promise<void> {
    if (!isDriver(stores.session.getState().user)) {
      return;
    }
    try {
      const [user, entitlement] = await Promise.all([fetchCurrentUser(api), fetchEntitlement(api)]);
      // The user may have signed out during the requests.
      if (stores.session.getState().user?.id === user.id) {
        stores.session.setState({ user, entitlement, needsSignIn: false });
      }
    } catch (error) {
      logUnlessOffline('Account refresh', error);
    }
  }

  async function signIn(phone: string, code: string): Promise<void> {
    const { token, user } = await createSession(api, phone, code);
    if (stores.session.getState().user?.id !== user.id) {
      clearUserData();
      startOnboarding(stores.onboarding);
    }
    await transport.setToken(token);
    stores.session.setState({ user, needsSignIn: false });
    await refreshAccount();
  }

  async function clearSession(): Promise<void> {
    const userId = stores.session.getState().user?.id;
    hasUnconfirmedDeletion = false;
    removeEntries(stores.uploadQueue, (entry) => entry.userId === userId);
    clearUserData();
    await transport.setToken(null);
  }

  async function signOut(): Promise<void> {
    // Fails when offline or when the token is already revoked. Neither prevents the sign-out.
    await deleteSession(api).catch(() => undefined);
    await clearSession();
  }

  async function deleteAccount(): Promise<void> {
    try {
      await deleteCurrentUser(api);
    } catch (error) {
      hasUnconfirmedDeletion ||= isConnectionError(error);
      throw error;
    }
    await clearSession();
  }

  function handleUnauthenticated(): void {
    if (hasUnconfirmedDeletion) {
      // A driver's token does not expire, so its refusal confirms the deletion.
      runDetached('Sign-out after account deletion', clearSession);
      return;
    }
    const { user } = stores.session.getState();
    if (isStaff(user)) {
      clearUserData();
    }
    if (user) {
      stores.session.setState({ needsSignIn: true });
    }
  }

  return { signIn, signOut, deleteAccount, refreshAccount, handleUnauthenticated };
}
