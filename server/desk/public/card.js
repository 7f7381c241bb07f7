// A draw's card: its state, and either its editor or its published numbers. An editor is what differs
// between a station and Vietlott.
import { call } from './api.js';
import { confirmWith } from './confirm.js';
import { actions, button, element, form, hint, submitButton } from './dom.js';
import { sentence, timeInVietnam } from './format.js';

const STATE_NAMES = { overdue: 'Overdue', drawing: 'Drawing now', complete: 'Complete' };
const REGION_NAMES = { S: 'South', C: 'Central', N: 'North' };

function earlierVersions(editor) {
  const list = element('div');
  async function load() {
    const versions = await call('GET', `${editor.path()}/history`);
    const items = versions.map((version) => [
      hint(`${sentence(version.change)} ${timeInVietnam(version.replacedAt)}. Before that:`),
      editor.show(version),
    ]);
    list.replaceChildren(...(items.length > 0 ? items.flat() : [hint('None.')]));
  }
  const ontoggle = ({ target }) =>
    target.open && load().catch((error) => list.replaceChildren(hint(error.message)));
  return element('details', { ontoggle }, element('summary', {}, 'Earlier versions'), list);
}

export function createCard(firstDraw, createEditor, refresh) {
  let draw = firstDraw;
  let isCorrecting = false;
  let shown = null;
  let queue = Promise.resolve();

  const badge = element('span');
  const body = element('div');
  const footer = element('div');
  const problem = element('p', { className: 'problem', role: 'alert' });
  const status = element('p', { className: 'done', role: 'status' });

  // One at a time, so that an earlier list of numbers cannot overtake a later one.
  function attempt(action) {
    queue = queue.then(async () => {
      problem.textContent = status.textContent = '';
      try {
        status.textContent = (await action()) ?? '';
      } catch (error) {
        problem.textContent = sentence(error.message);
      }
      await refresh();
    });
  }

  const editor = createEditor(() => draw, attempt);

  // Takes the server's answer at once, rather than waiting for the next refresh.
  function settle(result, state) {
    isCorrecting = false;
    update({ ...draw, result, state });
  }

  // The form is read at once, because the operator may type on while an earlier request is under way.
  function submit() {
    const typed = editor.take();
    attempt(() => publish(typed));
  }

  async function publish(typed) {
    const published = await editor.publish(typed);
    if (!published) return null;
    const { result, isComplete, message } = published;
    settle(result, isComplete ? 'complete' : draw.state);
    if (isComplete) finish();
    return message;
  }

  async function withdraw() {
    const content = hint(
      'Phones will show this draw as pending, and take back their verdicts. The numbers stay in its history.',
    );
    if (!(await confirmWith({ title: 'Withdraw this result?', draw, content, agree: 'Withdraw' })))
      return null;
    settle(await call('DELETE', editor.path()), 'overdue');
    finish();
    return 'Withdrawn.';
  }

  function discard() {
    isCorrecting = false;
    editor.reset();
    render();
  }

  // The card changes height, which on a phone would leave the next station's form in view.
  function finish() {
    discard();
    node.scrollIntoView({ block: 'nearest' });
  }

  function correct() {
    isCorrecting = true;
    status.textContent = '';
    render();
    editorForm.querySelector('input').focus();
  }

  const cancel = button('Cancel', discard);
  const withdrawButton = () => button('Withdraw', () => attempt(withdraw), 'danger');
  const withdrawLive = withdrawButton();
  const editorForm = form(submit, editor.node, actions(submitButton('Publish'), cancel, withdrawLive));

  function currentBody() {
    if (draw.state === 'upcoming') return [hint('Numbers can be entered once the draw starts.')];
    if (draw.state !== 'complete' || isCorrecting || editor.hasUnpublished()) return [editorForm];
    return [editor.show(draw.result), actions(button('Correct', correct), withdrawButton())];
  }

  // Nodes are replaced only when they must be, since that drops the focus.
  function render() {
    badge.className = `badge ${draw.state}`;
    badge.textContent = STATE_NAMES[draw.state] ?? `Draws from ${draw.startsAt}`;
    cancel.hidden = draw.state !== 'complete';
    withdrawLive.hidden = draw.result?.status !== 'live';
    const nodes = currentBody();
    const showing = JSON.stringify([draw.state, draw.result, nodes[0] === editorForm]);
    if (showing === shown) return;
    shown = showing;
    if (nodes[0] !== body.firstChild) body.replaceChildren(...nodes);
    footer.replaceChildren(editor.hasHistory() ? earlierVersions(editor) : '');
  }

  function update(next) {
    const keepsTyping = editor.hasUnpublished();
    const isNew = JSON.stringify(next.result) !== JSON.stringify(draw.result);
    draw = next;
    if (isNew && !keepsTyping) editor.reset();
    render();
  }

  const node = element(
    'section',
    { className: 'card', ariaLabel: draw.name },
    element('header', {}, element('h2', {}, draw.name), badge),
    hint(`${REGION_NAMES[draw.region] ?? 'Vietlott'} · ${draw.day}`),
    body,
    element('div', { className: 'outcome' }, problem, status),
    footer,
  );
  discard();
  return { node, update, hasUnpublished: editor.hasUnpublished };
}
