import { advanceTime, installEnvironment } from '../../test/environment';
import { discoverHubs, MAX_CONCURRENT_PROBES } from './discovery';

const SUBNET = Array.from(
  { length: 253 },
  (_, index) => `192.168.1.${index + 2}:8470`,
);

async function installSubnet() {
  const environment = await installEnvironment();
  environment.services.network.getCandidateHubAddresses = async () => SUBNET;
  return environment;
}

async function runScan(options = {}) {
  const scan = discoverHubs(options);
  await advanceTime(15_000);
  return scan;
}

it('finds the hub among silent addresses', async () => {
  const { backend } = await installSubnet();

  const actual = await runScan();

  expect(actual).toMatchObject({
    outcome: 'completed',
    hubs: [{ serial: 'MS-204817', address: backend.hubAddress }],
  });
});

it('skips a host that is not a hub', async () => {
  const { backend } = await installSubnet();
  backend.otherHosts = {
    '192.168.1.5:8470': { model: 'printer' },
    '192.168.1.6:8470': null,
  };

  expect((await runScan()).hubs).toHaveLength(1);
});

it('limits the number of concurrent requests', async () => {
  const { backend } = await installSubnet();
  backend.hub = 'hanging';

  void discoverHubs();
  await advanceTime(100);

  expect(backend.requests).toHaveLength(MAX_CONCURRENT_PROBES);
});

it('starts no request after it is aborted', async () => {
  const { backend } = await installSubnet();
  const scan = new AbortController();

  await runScan({ signal: scan.signal, onFound: () => scan.abort() });

  expect(backend.requests).toHaveLength(MAX_CONCURRENT_PROBES);
});

it('reports a likely denial when every request fails at once', async () => {
  const { services } = await installSubnet();
  services.isLocalNetworkDenied = true;

  expect((await runScan()).outcome).toBe('likely_permission_denied');
});

it('does not take an empty network for a denial', async () => {
  const { backend } = await installSubnet();
  backend.hub = 'down';

  expect(await runScan()).toEqual({ outcome: 'completed', hubs: [] });
});

it('does not scan on mobile data', async () => {
  const { services } = await installSubnet();
  services.networkKind = 'cellular';

  expect((await runScan()).outcome).toBe('not_on_wifi');
});
