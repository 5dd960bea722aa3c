// Text is always appended as a text node, never parsed as HTML.

const TOAST_DURATION_MS = 5000;

const renderedJsonByElement = new WeakMap();
let toastTimer;

function createElement(tagName, properties, ...children) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Skips unchanged items, so that polling keeps focus, selection and open menus. */
function renderChildren(element, items, createChild) {
  const json = JSON.stringify(items);
  if (renderedJsonByElement.get(element) === json) return;
  renderedJsonByElement.set(element, json);
  element.replaceChildren(...items.map(createChild));
}

/** A row is `{ title, detail, actions }`, and an action is `{ label, command, input }`. */
export function renderRows(list, rows, onAction) {
  const createButton = (action) =>
    createElement('button', { onclick: () => onAction(action) }, action.label);

  renderChildren(list, rows, ({ title, detail, actions = [] }) => {
    const text = createElement(
      'div',
      {},
      createElement('strong', {}, title),
      createElement('p', { className: 'hint' }, detail),
    );
    return createElement('li', {}, text, ...actions.map(createButton));
  });
}

export function renderOptions(select, options) {
  const selectedValue = select.value;
  renderChildren(select, options, ({ label, value }) => {
    return new Option(label, value, false, value === selectedValue);
  });
}

export function fillForm(form, values) {
  for (const field of form.querySelectorAll('[name]')) {
    field[field.type === 'checkbox' ? 'checked' : 'value'] = values[field.name];
  }
}

export function showToast(text, { isError = false } = {}) {
  const toast = document.querySelector('#toast');
  Object.assign(toast, { textContent: text, className: isError ? 'error' : '', hidden: false });
  clearTimeout(toastTimer);
  toastTimer = setTimeout(() => toast.toggleAttribute('hidden', true), TOAST_DURATION_MS);
}
