export const byId = (id) => document.getElementById(id);

/** An element whose children are nodes or plain text, never markup. Falsy children are left out. */
export function element(tag, properties, ...children) {
  const node = Object.assign(document.createElement(tag), properties);
  node.append(...children.flat().filter(Boolean));
  return node;
}

export const button = (label, onclick, className = '') =>
  element('button', { type: 'button', onclick, className }, label);

export const submitButton = (label) => element('button', { className: 'primary' }, label);

export const actions = (...buttons) => element('div', { className: 'actions' }, buttons);

export const hint = (text) => element('p', { className: 'hint' }, text);

export const labelled = (label, input) => element('label', {}, label, input);

/** There is no `maxLength`: it would cut a mistyped number down to one that looks right. */
export const numberInput = (properties) =>
  element('input', { inputMode: 'numeric', autocomplete: 'off', className: 'digits', ...properties });

/** A form that, when submitted, explains its first invalid input in words that stay beside it. */
export function form(onSubmit, ...children) {
  const problem = element('span', { className: 'problem', role: 'alert' });
  function onsubmit(event) {
    event.preventDefault();
    problem.remove();
    const invalid = event.target.querySelector('input:invalid');
    if (!invalid) return onSubmit();
    const name = invalid.ariaLabel ?? invalid.labels[0].textContent;
    problem.textContent = invalid.dataset.problem ?? `${name} needs ${invalid.title}.`;
    (invalid.closest('label') ?? invalid.parentNode.lastChild).after(problem);
    invalid.focus();
  }
  return element('form', { noValidate: true, onsubmit }, ...children);
}

/** A table of `[heading, ...cells]` rows. */
export const table = (rows) =>
  element(
    'table',
    {},
    rows.map(([heading, ...cells]) =>
      element(
        'tr',
        {},
        element('th', { scope: 'row' }, heading),
        cells.map((cell) => element('td', {}, cell)),
      ),
    ),
  );
