// The sign-up form. The server's own messages appear beside its fields.
import { TRIAL_DAYS } from '@signage/core/accounts/roles';
import { html } from '../../platform/html';
import { page } from './page';

export const SIGN_UP_PAGE = page(
  'Create your account',
  `Every feature, free for ${TRIAL_DAYS}\u00a0days. No card, no contract.`,
  html`<form method="post" novalidate>
      <label for="organization_name">Organisation name</label>
      <input
        id="organization_name"
        name="organization_name"
        autocomplete="organization"
        aria-describedby="organization_name-fault"
        required />
      <p class="fault" id="organization_name-fault"></p>
      <label for="email">Email</label>
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        autocapitalize="none"
        aria-describedby="email-fault"
        required />
      <p class="fault" id="email-fault"></p>
      <label for="password">Password</label>
      <div class="secret">
        <input
          id="password"
          name="password"
          type="password"
          autocomplete="new-password"
          placeholder="At least 8 characters"
          aria-describedby="password-fault"
          required />
        <button id="reveal" type="button">Show</button>
      </div>
      <p class="fault" id="password-fault"></p>
      <p class="fault" id="failure" role="alert"></p>
      <noscript><p class="fault">Turn on JavaScript to sign up.</p></noscript>
      <button id="start" class="button">Start free trial</button>
    </form>
    <p class="aside">Already have an account? <a href="/app/">Sign in</a></p>
    <script type="module" src="/signup.js"></script>`,
);

export const SIGN_UP_SCRIPT = `
const form = document.querySelector('form');
const { password, reveal, start } = form.elements;
const inputs = [...form.querySelectorAll('input')];

function showFault(input, message = '') {
  input.setAttribute('aria-invalid', message !== '');
  document.getElementById(input.id + '-fault').textContent = message;
}

function showRefusal({ message = '', fields }) {
  for (const input of inputs) showFault(input, fields?.[input.name]);
  document.getElementById('failure').textContent = fields ? '' : message;
  form.querySelector('[aria-invalid=true]')?.focus();
}

async function post(path, body, token) {
  const headers = { 'content-type': 'application/json' };
  if (token) headers.authorization = 'Bearer ' + token;
  const response = await fetch(path, { method: 'POST', headers, body: JSON.stringify(body) });
  return response.json();
}

form.addEventListener('input', ({ target }) => showFault(target));

reveal.addEventListener('click', () => {
  const hidden = password.type === 'password';
  password.type = hidden ? 'text' : 'password';
  reveal.textContent = hidden ? 'Hide' : 'Show';
});

form.addEventListener('submit', async (event) => {
  event.preventDefault();
  start.disabled = true;
  const answer = await post('/auth/signup', Object.fromEntries(new FormData(form))).catch(() => ({
    message: 'The server cannot be reached. Check your connection and try again',
  }));
  showRefusal(answer);
  if (!answer.access_token) return void (start.disabled = false);
  // The account exists now, so if this step fails the app asks for the password instead.
  const { token } = await post('/auth/handover', {}, answer.access_token).catch(() => ({}));
  location.replace(token ? '/app/magic?token=' + token : '/app/');
});
`;
