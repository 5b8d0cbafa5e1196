import type { Services } from './types';

export type * from './types';

let currentServices: Services | undefined;

/** Called once by the entry point, before the first render. */
export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices was called before setServices');
  }
  return currentServices;
}
