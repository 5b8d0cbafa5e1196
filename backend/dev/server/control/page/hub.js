/** @import { HubView } from '../routeTypes' */
/** @import { SendRequest } from './requests.js' */
import { renderDevice } from './device.js';
import {
  createButton,
  createElement,
  createNumberField,
  createRow,
  createText,
  createToggle,
  formatLabel,
} from './elements.js';

const DEVICE_TYPES = [
  'valve',
  'leak_detector',
  'softener',
  'filter',
  'pump_controller',
];
const FLOW_PRESETS_GPM = { Off: 0, Drip: 0.05, Shower: 2.1, 'Burst pipe': 14 };
const FAULTS = /** @type {const} */ ([
  ['unplugged', 'Unplugged'],
  ['internetCut', 'No internet'],
  ['refusesLocal', 'Refuse local'],
  ['hangsLocal', 'Hang local'],
  ['ignoresCommands', 'Ignore commands'],
]);

/**
 * @param {HubView} hub
 * @param {SendRequest} sendRequest
 */
export function renderHub(hub, sendRequest) {
  /** @type {SendRequest} */
  const send = (method, path, body) =>
    sendRequest(method, `hubs/${hub.hubId}${path}`, body);
  return createElement(
    'section',
    { className: 'card' },
    createElement(
      'div',
      { className: 'heading' },
      createElement('h2', {}, hub.serial),
      createText(
        `badge ${hub.claimed ? 'ok' : 'muted'}`,
        hub.claimed ? 'Claimed' : 'Unclaimed',
      ),
      createText('muted', `${hub.address} · claim code ${hub.claimCode}`),
    ),
    renderReadings(hub.state),
    renderFlowControls(hub.flow, send),
    renderFaults(hub.faults, send),
    createRow(
      'Press a pairing button',
      DEVICE_TYPES.map((type) =>
        createButton(formatLabel(type), () =>
          send('POST', '/pairing-button', { type }),
        ),
      ),
    ),
    createRow(
      'Hub',
      createButton('Change address', () => send('POST', '/address')),
      createButton(
        'Press reset',
        () =>
          confirm('Release this hub and erase its history?') &&
          send('POST', '/reset-button'),
      ),
    ),
    hub.devices.map((device) => renderDevice(hub, device, send)),
  );
}

/** @param {HubView['state']} state */
function renderReadings({ flowGpm, valve, settings, pairing }) {
  const limits = `${settings?.maxFlowGpm} gpm, ${settings?.maxDurationMin} min`;
  /** @type {[label: string, value: string, className?: string][]} */
  const readings = [
    ['Flow', `${flowGpm?.toFixed(2)} gpm`],
    [
      valve?.closeReason
        ? `Valve · ${formatLabel(valve.closeReason)}`
        : 'Valve',
      formatLabel(valve?.position ?? 'none'),
      valve?.position,
    ],
    [
      settings?.awayMode ? 'Protect Mode · Away' : 'Protect Mode',
      settings?.protectMode ? limits : 'Off',
    ],
    ['Pairing', formatLabel(pairing?.state ?? 'idle')],
  ];
  return createElement(
    'div',
    { className: 'figures' },
    readings.map(([label, value, className = '']) =>
      createElement(
        'div',
        {},
        createText('muted', label),
        createElement('strong', { className }, value),
      ),
    ),
  );
}

/**
 * @param {HubView['flow']} flow
 * @param {SendRequest} send
 */
function renderFlowControls(flow, send) {
  const isFixed = flow.kind !== 'household' && flow.kind !== 'trace';
  /** @param {number} gpm */
  const setRate = (gpm) => send('PUT', '/flow', { gpm });
  const replayTrace = () => {
    const path = prompt('Path of a trace (timestamp,gallons; .csv or .csv.gz)');
    if (path) send('POST', '/replay', { path });
  };
  return createRow(
    'Flow',
    createToggle('Household', flow.kind === 'household', () =>
      send('PUT', '/flow', { kind: 'household', seed: 1 }),
    ),
    Object.entries(FLOW_PRESETS_GPM).map(([label, gpm]) =>
      createToggle(label, isFixed && flow.gpm === gpm, () => setRate(gpm)),
    ),
    createToggle('Replay trace…', flow.kind === 'trace', replayTrace),
    createNumberField('gpm', isFixed ? (flow.gpm ?? 0) : '', setRate),
  );
}

/**
 * @param {HubView['faults']} faults
 * @param {SendRequest} send
 */
function renderFaults(faults, send) {
  return createRow(
    'Faults',
    FAULTS.map(([field, label]) =>
      createToggle(label, faults[field], (isOn) =>
        send('PATCH', '/faults', { [field]: isOn }),
      ),
    ),
  );
}
