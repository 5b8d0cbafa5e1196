/** @import { HubView } from '../routeTypes' */
/** @import { SendRequest } from './requests.js' */
import {
  createButton,
  createElement,
  createToggle,
  formatTime,
  getElement,
} from './elements.js';
import { renderHub } from './hub.js';
import { renderInbox } from './inbox.js';
import { fetchJson } from './requests.js';

const REFRESH_INTERVAL_MS = 1000;
const ADVANCE_SECONDS = {
  '+30 s': 30,
  '+5 min': 300,
  '+1 h': 3600,
  '+1 day': 86400,
};
const errorElement = getElement('error');
const clockElement = createElement('strong', {});
/** @type {Map<string, string>} */
const renderedHtmlById = new Map();

/** @param {Error} error */
function showError(error) {
  errorElement.textContent = error.message;
  errorElement.hidden = false;
}

/** @type {SendRequest} */
async function sendRequest(method, path, body) {
  errorElement.hidden = true;
  document.body.ariaBusy = 'true';
  await fetchJson(path, { method, body: JSON.stringify(body) }).catch(
    showError,
  );
  document.body.ariaBusy = 'false';
  await refreshPage(true);
}

/**
 * A periodic refresh skips a region that is unchanged or contains the focused input.
 * @param {string} id
 * @param {HTMLElement[]} children
 * @param {boolean} isForced
 */
function updateRegion(id, children, isForced) {
  const region = getElement(id);
  const html = children.map((child) => child.outerHTML).join('');
  if (
    isForced ||
    (html !== renderedHtmlById.get(id) && !region.querySelector('input:focus'))
  ) {
    renderedHtmlById.set(id, html);
    region.replaceChildren(...children);
  }
}

/** @param {{ running: boolean }} server */
function renderToolbar(server) {
  return [
    ...Object.entries(ADVANCE_SECONDS).map(([label, seconds]) =>
      createButton(label, () =>
        sendRequest('POST', 'clock/advance', { seconds }),
      ),
    ),
    createToggle('Server down', !server.running, (isDown) =>
      sendRequest('PUT', 'server', { running: !isDown }),
    ),
    createButton('New hub', () => sendRequest('POST', 'hubs')),
  ];
}

/** @param {boolean} isForced */
async function refreshPage(isForced) {
  const [{ now }, server, { hubs }, { pushes }, { mails }] = await Promise.all(
    ['clock', 'server', 'hubs', 'pushes', 'mails'].map((path) =>
      fetchJson(path),
    ),
  );
  clockElement.textContent = formatTime(now);
  updateRegion('toolbar', renderToolbar(server), isForced);
  updateRegion(
    'hubs',
    hubs.map((/** @type {HubView} */ hub) => renderHub(hub, sendRequest)),
    isForced,
  );
  updateRegion('inbox', renderInbox(pushes, mails), isForced);
}

getElement('toolbar').before(clockElement);
await refreshPage(true).catch(showError);
setInterval(() => refreshPage(false).catch(showError), REFRESH_INTERVAL_MS);
