import { fetch } from 'expo/fetch';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { TokenStorage } from '@/adapters/token-storage';
import type { Schemas } from '@/models';

export interface SentPushMessage {
  token: string;
  title: string;
  body: string;
  data: { claimId: string };
}

/** A client of the server's /dev routes. Simulated airplane mode does not affect it. */
export interface DevServer {
  url: string;
  /** Sends JSON to `/dev<path>` with the session token, and resolves with the JSON response. */
  sendRequest<Result>(method: string, path: string, body?: object): Promise<Result>;
  listSms(): Promise<{ to: string; body: string }[]>;
  listPush(): Promise<SentPushMessage[]>;
  deliverSms(to: string, body: string): Promise<void>;
  setEntitlement(planId: Schemas['PlanId'], active: boolean): Promise<Schemas['Entitlement']>;
}

/** The dev server runs on the same host as Metro. */
function getServerUrl(): string {
  const metroHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost}`);
  return `http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`;
}

export function createDevServer(tokenStorage: TokenStorage, url = getServerUrl()): DevServer {
  async function sendRequest<Result>(method: string, path: string, body?: object): Promise<Result> {
    const response = await fetch(`${url}/dev${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        Authorization: `Bearer ${await tokenStorage.readToken()}`,
      },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} /dev${path} returned status ${response.status}`);
    }
    return JSON.parse((await response.text()) || 'null');
  }

  return {
    url,
    sendRequest,
    listSms: () => sendRequest('GET', '/sms'),
    listPush: () => sendRequest('GET', '/push'),
    deliverSms: (to, body) => sendRequest('POST', '/sms', { to, body }),
    setEntitlement: (planId, active) => sendRequest('PUT', '/entitlement', { planId, active }),
  };
}
