/** @import { DevicePatch, DeviceView, HubView } from '../routeTypes' */
/** @import { SendRequest } from './requests.js' */
import {
  createNumberField,
  createRow,
  createText,
  createToggle,
  formatLabel,
} from './elements.js';

const READINGS = /** @type {const} */ ([
  ['battery', 'Battery %'],
  ['saltPercent', 'Salt %'],
  ['temperatureF', '°F'],
]);

/**
 * @param {HubView} hub
 * @param {DeviceView} device
 * @param {SendRequest} send
 */
export function renderDevice(hub, device, send) {
  /** @param {DevicePatch} patch */
  const updateDevice = (patch) => send('PATCH', `/devices/${device.id}`, patch);
  /** @param {'offline' | 'fault'} status */
  const createStatusToggle = (status) =>
    createToggle(formatLabel(status), device.status === status, (isOn) =>
      updateDevice({ status: isOn ? status : 'ok' }),
    );
  const { status } =
    hub.state.devices.find(({ id }) => id === device.id) ?? device;
  const cycle = hub.state.cycles.find(({ deviceId }) => deviceId === device.id);

  return createRow(
    [`${device.name} `, createText(`badge ${status}`, status)],
    device.type === 'leak_detector' &&
      createToggle('Wet', device.wet, (wet) => updateDevice({ wet })),
    ['valve', 'softener', 'filter'].includes(device.type) &&
      createToggle('Stalled', device.stalled, (stalled) =>
        updateDevice({ stalled }),
      ),
    createStatusToggle('offline'),
    createStatusToggle('fault'),
    READINGS.map(
      ([field, label]) =>
        device[field] !== null &&
        createNumberField(label, device[field], (value) =>
          updateDevice({ [field]: value }),
        ),
    ),
    device.type === 'valve' &&
      createNumberField('Travel s', device.travelSeconds, (travelSeconds) =>
        updateDevice({ travelSeconds }),
      ),
    cycle &&
      createText(
        'muted',
        `${formatLabel(cycle.kind)}: ${formatLabel(cycle.step ?? cycle.state).toLowerCase()}`,
      ),
  );
}
