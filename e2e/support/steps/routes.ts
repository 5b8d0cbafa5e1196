export const ON_MOBILE_DATA = { network: 'cellular' } as const;

/** The phone's network that leads to each route to the hub. */
export const ROUTES = [
  { route: 'local', network: 'wifi' },
  { route: 'relayed', network: 'cellular' },
] as const;
