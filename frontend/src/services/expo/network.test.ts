import * as Network from 'expo-network';
import { AppState } from 'react-native';

import { network } from './network';

jest.mock('expo-network', () => ({
  NetworkStateType: jest.requireActual('expo-network').NetworkStateType,
  addNetworkStateListener: jest.fn(),
  getIpAddressAsync: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const expoNetwork = jest.mocked(Network);

function setConnection(type, ipAddress = '0.0.0.0') {
  expoNetwork.getNetworkStateAsync.mockResolvedValue({
    type,
    isInternetReachable: false,
  });
  expoNetwork.getIpAddressAsync.mockResolvedValue(ipAddress);
}

it.each([
  ['WIFI', 'wifi'],
  ['ETHERNET', 'wifi'],
  ['VPN', 'wifi'],
  ['UNKNOWN', 'wifi'],
  ['CELLULAR', 'cellular'],
  ['NONE', 'none'],
])('reports %s without internet as %s', async (type, expected) => {
  setConnection(type);
  expect(await network.getKind()).toBe(expected);
});

it("lists every other host of the phone's /24 on port 8470", async () => {
  setConnection('WIFI', '192.168.4.2');
  const actual = await network.getCandidateHubAddresses();
  expect(actual).toHaveLength(253);
  expect([actual[0], actual[1], actual.at(-1)]).toEqual([
    '192.168.4.1:8470',
    '192.168.4.3:8470',
    '192.168.4.254:8470',
  ]);
});

it.each([
  ['mobile data', 'CELLULAR', '10.20.30.40'],
  ['an unknown address', 'WIFI', '0.0.0.0'],
  ['a public address', 'WIFI', '203.0.113.7'],
])('lists no candidate with %s', async (_name, type, ipAddress) => {
  setConnection(type, ipAddress);
  expect(await network.getCandidateHubAddresses()).toEqual([]);
});

describe('changes', () => {
  const handler = jest.fn();

  async function emitEvent(listenerMock, event) {
    listenerMock.mock.lastCall.at(-1)(event);
    await new Promise(setImmediate);
  }

  const emitNetworkEvent = (type) =>
    emitEvent(expoNetwork.addNetworkStateListener, { type });

  beforeEach(async () => {
    network.onChange(handler);
    setConnection('WIFI', '192.168.4.2');
    await emitNetworkEvent('WIFI');
    handler.mockClear();
  });

  it('reports another kind of connection', async () => {
    setConnection('CELLULAR');
    await emitNetworkEvent('CELLULAR');
    expect(handler.mock.calls).toEqual([['cellular']]);
  });

  it('reports another Wi-Fi network', async () => {
    setConnection('WIFI', '10.0.0.7');
    await emitNetworkEvent('WIFI');
    expect(handler.mock.calls).toEqual([['wifi']]);
  });

  it('ignores a change of signal strength', async () => {
    await emitNetworkEvent('WIFI');
    expect(handler).not.toHaveBeenCalled();
  });

  it('ignores the late loss of an earlier network', async () => {
    await emitNetworkEvent('NONE');
    expect(handler).not.toHaveBeenCalled();
  });

  it('reports a change that had no event on return to the foreground', async () => {
    setConnection('CELLULAR');
    await emitEvent(AppState.addEventListener, 'active');
    expect(handler.mock.calls).toEqual([['cellular']]);
  });
});
