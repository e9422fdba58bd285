import { createApiClient, unwrapResponse } from '@/lib/api-client';
import { createClientError } from '@/lib/api-error';
import type { LoginRequest } from '@/lib/api-types.generated';
import type { HttpRequest, HttpTransport } from '@/lib/http-transport';
import { createTokenManager, type TokenManager } from '@/lib/token-manager';
import type { DeviceServices } from '@/services/device-services';

import { createSessionStore, type SessionStore } from './session-store';

export interface Session {
  store: SessionStore;
  signIn: (credentials: LoginRequest) => Promise<void>;
  /** Takes effect on the phone at once. Resolves after the attempt to revoke the tokens. */
  signOut: () => Promise<void>;
  /** For a WebSocket, which cannot go through `sendRequest`. Rejects for a guest. */
  getAccessToken: () => Promise<string>;
  /** Sends a request with the member's token, and once more after a refresh if it gets a 401. */
  sendRequest: HttpTransport;
}

type SessionServices = Pick<DeviceServices, 'apiUrl' | 'storage' | 'secureStorage'>;

function addBearerToken(request: HttpRequest, accessToken: string): HttpRequest {
  return { ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } };
}

export function createSession(services: SessionServices, transport: HttpTransport): Session {
  const store = createSessionStore(services.storage);
  const authApi = createApiClient(services.apiUrl, transport);
  // The iOS keychain survives an uninstall, so tokens without a stored member are ignored.
  let tokenManager = store.getState().member ? openTokenManager() : null;

  function openTokenManager(): TokenManager {
    return createTokenManager({
      secureStorage: services.secureStorage,
      requestRefresh: (refreshToken) =>
        unwrapResponse(authApi.POST('/auth/refresh', { body: { refreshToken } })),
      onExpire: () => void endSession({ isExpired: true }),
    });
  }

  async function endSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    const closing = tokenManager?.close();
    tokenManager = null;
    store.setState({ member: null, isExpired });
    try {
      const refreshToken = await closing;
      if (refreshToken) await authApi.POST('/auth/logout', { body: { refreshToken } });
    } catch {
      // Sign-out must work offline. A token that was not revoked expires on the server.
    }
  }

  async function signIn(credentials: LoginRequest): Promise<void> {
    const response = await unwrapResponse(authApi.POST('/auth/login', { body: credentials }));
    if (tokenManager) await endSession({ isExpired: false });
    const manager = openTokenManager();
    await manager.saveTokens(response);
    tokenManager = manager;
    store.setState({ member: response.member, isExpired: false });
  }

  async function getAccessToken(): Promise<string> {
    if (!tokenManager) throw createClientError('session_ended');
    return tokenManager.getAccessToken();
  }

  async function sendRequest(request: HttpRequest): Promise<Response> {
    const manager = tokenManager;
    if (!manager) return transport(request);

    const accessToken = await manager.getAccessToken();
    let response = await transport(addBearerToken(request, accessToken));
    if (response.status === 401) {
      const newAccessToken = await manager.refreshAccessToken(accessToken);
      response = await transport(addBearerToken(request, newAccessToken));
    }
    // A response that arrives after sign-out must not reach the next member's cache.
    manager.assertOpen();
    return response;
  }

  return {
    store,
    signIn,
    signOut: () => endSession({ isExpired: false }),
    getAccessToken,
    sendRequest,
  };
}
