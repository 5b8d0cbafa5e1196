/** @typedef {Node | string | false | undefined} Child */

/**
 * Strings among `children` become text nodes, so names and mail are never parsed as HTML.
 * @template {keyof HTMLElementTagNameMap} TagName
 * @param {TagName} tagName
 * @param {Record<string, unknown>} properties
 * @param {...(Child | Child[])} children
 */
export function createElement(tagName, properties, ...children) {
  const element = document.createElement(tagName);
  Object.assign(element, properties);
  for (const child of children.flat()) {
    if (child) element.append(child);
  }
  return element;
}

/** @param {string} id */
export function getElement(id) {
  const element = document.getElementById(id);
  if (!element) throw new Error(`element not found: id=${id}`);
  return element;
}

/**
 * @param {string} className
 * @param {string} text
 */
export function createText(className, text) {
  return createElement('span', { className }, text);
}

/**
 * @param {string} label
 * @param {() => unknown} onclick
 */
export function createButton(label, onclick) {
  return createElement('button', { onclick }, label);
}

/**
 * @param {string} label
 * @param {boolean} isPressed
 * @param {(isPressed: boolean) => unknown} onToggle
 */
export function createToggle(label, isPressed, onToggle) {
  return createElement(
    'button',
    { ariaPressed: String(isPressed), onclick: () => onToggle(!isPressed) },
    label,
  );
}

/**
 * @param {string} label
 * @param {number | ''} value
 * @param {(value: number) => unknown} onChange
 */
export function createNumberField(label, value, onChange) {
  const input = createElement('input', { type: 'number', step: 'any', value });
  input.onchange = () => onChange(input.valueAsNumber);
  return createElement('label', {}, label, input);
}

/**
 * @param {Child | Child[]} title
 * @param {...(Child | Child[])} controls
 */
export function createRow(title, ...controls) {
  return createElement(
    'div',
    { className: 'row' },
    createElement('strong', {}, title),
    createElement('div', { className: 'controls' }, ...controls),
  );
}

/** @param {string} enumValue */
export function formatLabel(enumValue) {
  return (
    enumValue.charAt(0).toUpperCase() + enumValue.slice(1).replaceAll('_', ' ')
  );
}

/** @param {string} time */
export function formatTime(time) {
  return new Date(time).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });
}
