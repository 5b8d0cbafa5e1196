import type { Session, Units } from '../../frontend/src/api/types';
import { SimulatedHub } from './SimulatedHub';
import type {
  HubSpec,
  HubView,
  RecordedMail,
  RecordedPush,
} from '../../backend/dev/server/control/routeTypes';

export const OWNER_EMAIL = 'owner@example.com';
export const MEMBER_EMAIL = 'member@example.com';
export const PASSWORD = 'mainstay-dev';
export const NEW_PASSWORD = 'a new password';

const DEFAULT_HOME: HubSpec = {
  owner: OWNER_EMAIL,
  remoteEnabled: true,
  devices: [
    { type: 'valve', name: 'Main valve' },
    { type: 'leak_detector', name: 'Laundry room' },
    { type: 'softener', name: 'Softener' },
    { type: 'filter', name: 'Iron filter' },
  ],
};

/** A client of the dev server's control routes. */
export class Simulator {
  constructor(readonly serverUrl: string) {}

  /** Calls any route of the dev server and throws unless it responds with 2xx. */
  async send<T>(
    method: string,
    path: string,
    body?: object,
    token?: string,
  ): Promise<T> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} ${path}: status=${response.status} body=${text}`,
      );
    }
    return (text ? JSON.parse(text) : undefined) as T;
  }

  /** Creates an unclaimed hub with no devices, unless `spec` says otherwise. */
  async createHub(spec: HubSpec = {}) {
    return new SimulatedHub(
      this,
      await this.send<HubView>('POST', '/dev/hubs', spec),
    );
  }

  /** Creates "Maple Street" as DEFAULT_HOME describes it, with the overrides in `spec`. */
  createHome(spec: HubSpec = {}) {
    return this.createHub({ ...DEFAULT_HOME, ...spec });
  }

  /** Registers `email` with PASSWORD, or signs it in if it is registered. */
  createAccount(email: string) {
    return this.send<Session>('POST', '/dev/accounts', { email });
  }

  /** Calls a route of the server's API in a new session of OWNER_EMAIL. */
  private async sendAsOwner(method: string, path: string, body: object) {
    const { token } = await this.createAccount(OWNER_EMAIL);
    await this.send(method, path, body, token);
  }

  setOwnerUnits(units: Units) {
    return this.sendAsOwner('PATCH', '/me', { units });
  }

  /** Changes the owner's password, which revokes the owner's sessions on every phone. */
  revokeOwnerSessions() {
    return this.sendAsOwner('PUT', '/me/password', {
      currentPassword: PASSWORD,
      newPassword: NEW_PASSWORD,
    });
  }

  async advanceClock({ hours = 0, minutes = 0, seconds = 0 }) {
    await this.send('POST', '/dev/clock/advance', {
      seconds: hours * 3600 + minutes * 60 + seconds,
    });
  }

  async setServerRunning(running: boolean) {
    await this.send('PUT', '/dev/server', { running });
  }

  async listPushes(token: string) {
    const path = `/dev/pushes?${new URLSearchParams({ token })}`;
    return (await this.send<{ pushes: RecordedPush[] }>('GET', path)).pushes;
  }

  async listMails(to: string) {
    const path = `/dev/mails?${new URLSearchParams({ to })}`;
    return (await this.send<{ mails: RecordedMail[] }>('GET', path)).mails;
  }
}
