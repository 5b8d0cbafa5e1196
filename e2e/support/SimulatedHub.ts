import type { DeviceType, Session } from '../../frontend/src/api/types';
import type { Simulator } from './Simulator';
import type {
  DevicePatch,
  HubFaults,
  HubView,
} from '../../backend/dev/server/control/routeTypes';

/** One hub's hardware. Each method returns after the server has the effect. */
export class SimulatedHub {
  readonly id: string;
  readonly serial: string;
  readonly claimCode: string;
  /** The owner first. */
  private readonly accounts: Session[];

  constructor(
    private readonly simulator: Simulator,
    view: HubView,
  ) {
    this.id = view.hubId;
    this.serial = view.serial;
    this.claimCode = view.claimCode;
    this.accounts = view.accounts ?? [];
  }

  private send(method: string, path: string, body?: object) {
    return this.simulator.send<HubView>(
      method,
      `/dev/hubs/${this.id}${path}`,
      body,
    );
  }

  async getState() {
    return (await this.send('GET', '')).state;
  }

  private async getDeviceId(name: string) {
    const { devices } = await this.send('GET', '');
    const device = devices.find((candidate) => candidate.name === name);
    if (!device) throw new Error(`device not found: name=${name}`);
    return device.id;
  }

  async updateDevice(name: string, patch: DevicePatch) {
    await this.send('PATCH', `/devices/${await this.getDeviceId(name)}`, patch);
  }

  async setFlow(gpm: number) {
    await this.send('PUT', '/flow', { gpm });
  }

  async setFaults(faults: HubFaults) {
    await this.send('PATCH', '/faults', faults);
  }

  async pressPairingButton(type: DeviceType) {
    await this.send('POST', '/pairing-button', { type });
  }

  async pressResetButton() {
    await this.send('POST', '/reset-button');
  }

  /** With `reassignOldAddress`, another host takes the old address. */
  async changeAddress(options: { reassignOldAddress?: boolean } = {}) {
    await this.send('POST', '/address', options);
  }

  /** Calls `/hubs/{id}{path}` of the server's API as the owner. */
  callAsOwner<T>(method: string, path: string, body?: object) {
    const token = this.accounts[0]?.token;
    return this.simulator.send<T>(
      method,
      `/hubs/${this.id}${path}`,
      body,
      token,
    );
  }
}
