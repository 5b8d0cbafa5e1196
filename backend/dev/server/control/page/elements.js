/** Strings among `children` become text nodes, so names and mail are never parsed as HTML. */
export function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children.flat().filter(Boolean));
  return element;
}

export function createText(className, text) {
  return createElement('span', { className }, text);
}

export function createButton(label, onclick) {
  return createElement('button', { onclick }, label);
}

export function createToggle(label, isPressed, onToggle) {
  return createElement(
    'button',
    { ariaPressed: String(isPressed), onclick: () => onToggle(!isPressed) },
    label,
  );
}

export function createNumberField(label, value, onChange) {
  const onchange = (event) => onChange(event.target.valueAsNumber);
  return createElement(
    'label',
    {},
    label,
    createElement('input', { type: 'number', step: 'any', value, onchange }),
  );
}

export function createRow(title, ...controls) {
  return createElement(
    'div',
    { className: 'row' },
    createElement('strong', {}, title),
    createElement('div', { className: 'controls' }, ...controls),
  );
}

export function formatLabel(enumValue) {
  return enumValue[0].toUpperCase() + enumValue.slice(1).replaceAll('_', ' ');
}

export function formatTime(time) {
  return new Date(time).toLocaleString([], {
    dateStyle: 'medium',
    timeStyle: 'medium',
  });
}
