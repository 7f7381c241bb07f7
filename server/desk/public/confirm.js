import { call } from './api.js';
import { actions, button, element, form, submitButton } from './dom.js';

/** Asks in a dialog, and resolves to whether the operator agreed. Any input in `content` must be valid first. */
export function confirmWith({ title, draw, content, agree }) {
  const dialog = element(
    'dialog',
    { ariaLabel: title },
    form(
      () => dialog.close('agreed'),
      element('h2', {}, title),
      element('p', { className: 'subject' }, `${draw.name} · ${draw.day}`),
      content,
      actions(
        button('Go back', () => dialog.close()),
        submitButton(agree),
      ),
    ),
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'agreed');
    });
  });
}

/**
 * Publishes a whole draw once the operator has read `content` back; null if they go back instead.
 * `ifTaken` is what to say when `path` turns out to hold other numbers.
 */
export async function publishAfterReadBack({ draw, content, path, typed, ifTaken }) {
  const correction = draw.state === 'complete';
  const [title, agree, message] = correction
    ? ['Read back the correction', 'Publish correction', 'Corrected.']
    : ['Read back every number', 'Publish as complete', 'Published as complete.'];
  if (!(await confirmWith({ title, draw, content, agree }))) return null;
  const result = await call('PUT', path, { ...typed, correction }, { 'needs-correction': ifTaken });
  return { result, isComplete: true, message };
}
