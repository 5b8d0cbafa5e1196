import type {
  NetworkKind,
  NetworkService,
} from '@mainstay/frontend/src/services';

import type { DevOptions } from '../controls';

/** A network on which the only hosts are the dev server's simulated hubs. */
export function createSimulatedNetwork(serverUrl: string, options: DevOptions) {
  const handlers = new Set<(kind: NetworkKind) => void>();
  const getKind = () => options.network ?? 'wifi';

  const network: NetworkService = {
    getKind: () => Promise.resolve(getKind()),

    onChange(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    async getCandidateHubAddresses() {
      if (getKind() !== 'wifi') return [];
      const response = await fetch(`${serverUrl}/dev/discovery`);
      const { addresses } = (await response.json()) as { addresses: string[] };
      return addresses;
    },

    async fetchLocal(url, init) {
      if (getKind() !== 'wifi' || options.localNetworkDenied) {
        throw new TypeError(`local network is unreachable: url=${url}`);
      }
      return fetch(url, init);
    },
  };

  function setNetwork(kind: NetworkKind) {
    options.network = kind;
    handlers.forEach((handler) => handler(kind));
  }

  return { network, setNetwork };
}
