:root {
  --brand: #fd501e;
  --brand-light: #ff6b35;
  --brand-ink: #c2410c;
  --tint: #fff3ed;
  --ground: #f8fafc;
  --card: #fff;
  --line: #e5e7eb;
  --field-line: #8b93a1;
  --text: #1f2937;
  --secondary: #5b6472;
  --green: #15803d;
  --green-tint: #f0fdf4;
  --amber: #b45309;
  --amber-tint: #fffbeb;
  --red: #b91c1c;
  --red-tint: #fef2f2;
}

* {
  box-sizing: border-box;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--text);
  outline-offset: 1px;
}

body {
  margin: 0;
  background: var(--ground);
  color: var(--text);
  font:
    500 16px/1.4 'Inter Variable',
    system-ui,
    sans-serif;
}
main {
  max-width: 84rem;
  margin: auto;
  padding: 16px;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1 {
  font-size: 28px;
  font-weight: 800;
}
h2 {
  font-size: 20px;
  font-weight: 800;
}
h3 {
  margin-top: 12px;
  font-size: 16px;
}
a {
  color: var(--brand-ink);
  font-weight: 700;
}
summary {
  padding: 11px 0;
  cursor: pointer;
  color: var(--brand-ink);
  font-weight: 600;
}

.masthead {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  padding: 20px max(16px, 50% - 41rem);
  border-radius: 0 0 30px 30px;
  background: linear-gradient(110deg, var(--brand) 50%, var(--brand-light));
  color: var(--card);
}
nav {
  display: flex;
  padding: 4px;
  border-radius: 22px;
  background: var(--card);
}
nav a,
nav button {
  padding: 11px 14px;
  border: 0;
  border-radius: 18px;
  color: var(--text);
  font-weight: 600;
  text-decoration: none;
}
nav [aria-current] {
  background: var(--tint);
  color: var(--brand-ink);
}

button,
input,
textarea {
  min-height: 44px;
  border: 1px solid var(--field-line);
  background: var(--card);
  color: var(--text);
  font: inherit;
}
button {
  padding: 0 18px;
  border-radius: 18px;
  font-weight: 700;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
button.primary {
  border-color: transparent;
  background: var(--brand-ink);
  color: var(--card);
}
button.danger {
  color: var(--red);
}
input,
textarea {
  padding: 8px 10px;
  border-radius: 15px;
}
input {
  scroll-margin-block: 96px;
}
input:user-invalid {
  border: 2px solid var(--red);
  background: var(--red-tint);
}
label {
  display: grid;
  gap: 4px;
  margin-top: 8px;
  font-weight: 600;
}
label > * {
  width: 100%;
  font-weight: 500;
}

.digits,
td {
  font-size: 18px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}
td .digits {
  width: 4.4em;
  margin: 2px 4px 2px 0;
  padding: 8px 0;
  text-align: center;
}
td .digits[aria-label='Special'] {
  width: 5.2em;
}
.balls {
  display: grid;
  grid-template-columns: repeat(6, minmax(0, 1fr));
  gap: 4px;
  margin-top: 4px;
}
.balls .digits {
  padding-inline: 0;
  text-align: center;
}
.balls .problem {
  grid-column: 1 / -1;
}
table {
  width: 100%;
  margin-top: 8px;
  border-collapse: collapse;
}
tr + tr {
  border-top: 1px solid var(--line);
}
th {
  width: 1%;
  white-space: nowrap;
  padding: 6px 12px 6px 0;
  color: var(--secondary);
  font-weight: 600;
  text-align: left;
}
td {
  padding: 3px 0;
}
td:not(:has(input)) {
  word-spacing: 0.3em;
}

.toolbar,
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: end;
}
.toolbar .hint {
  margin-left: auto;
}
.actions {
  margin: 12px 0 4px;
}
.hint {
  color: var(--secondary);
}
.notice,
.problem,
.done {
  margin: 12px 0 0;
  padding: 10px 14px;
  border-radius: 15px;
  overflow-wrap: anywhere;
}
.notice {
  padding-block: 0;
  border: 1px solid var(--line);
  background: var(--amber-tint);
}
.notice summary {
  color: var(--amber);
}
.problem {
  display: block;
  font-size: 16px;
  font-weight: 500;
  background: var(--red-tint);
  color: var(--red);
}
.done {
  background: var(--green-tint);
  color: var(--green);
}
.problem:empty,
.done:empty {
  margin: 0;
  padding: 0;
}

#cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 22rem), 1fr));
  gap: 16px;
  align-items: start;
  margin-top: 16px;
}
.card,
dialog {
  padding: 18px;
  border: 0;
  border-radius: 22px;
  background: var(--card);
  color: inherit;
  box-shadow: 0 4px 16px rgb(253 80 30 / 12%);
}
/* A long form must never hide whose numbers these are, or what became of them. */
.card > header,
.outcome {
  position: sticky;
  inset-block: 0;
}
.card > header {
  padding-block: 4px;
  background: var(--card);
  display: flex;
  gap: 8px;
  align-items: center;
  justify-content: space-between;
}
.badge {
  padding: 4px 12px;
  border-radius: 99px;
  background: var(--ground);
  font-size: 14px;
  font-weight: 700;
  white-space: nowrap;
}
.badge.overdue {
  background: var(--red-tint);
  color: var(--red);
}
.badge.drawing {
  background: var(--amber-tint);
  color: var(--amber);
}
.badge.complete {
  background: var(--green-tint);
  color: var(--green);
}

dialog {
  width: 28rem;
}
/* Blurred so that the Special cannot be copied from the form behind. */
dialog::backdrop {
  background: rgb(31 41 55 / 50%);
  backdrop-filter: blur(14px);
}
dialog .hint {
  margin-top: 8px;
}
.subject {
  color: var(--brand-ink);
  font-size: 18px;
  font-weight: 700;
}
.was {
  display: block;
  color: var(--amber);
  font-size: 16px;
}

#sign-in {
  display: grid;
  gap: 12px;
  max-width: 24rem;
  margin: 32px auto;
}
#trouble:has(+ #sign-in:not([hidden])) {
  max-width: 24rem;
  margin-inline: auto;
}
#feedback {
  max-width: 44rem;
  margin: auto;
}
#messages {
  display: grid;
  gap: 12px;
  padding: 0;
  list-style: none;
}
.message {
  margin: 6px 0;
  overflow: hidden;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
