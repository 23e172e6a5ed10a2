const UNAVAILABLE_MESSAGE = 'We couldn’t reach the server. Try again in a moment.';
const MESSAGE_BY_ERROR_CODE = {
  invalidRequest: 'That doesn’t look right. Check it and try again.',
  invalidCode: 'That code isn’t right. Check the email and try again.',
  expiredCode: 'That code has expired. Get a new one.',
  tooManyAttempts: 'Too many wrong tries. Get a new code.',
  rateLimited: 'Too many requests. Try again later.',
};

const emailStep = document.querySelector('#email-step');
const codeStep = document.querySelector('#code-step');
const resultStep = document.querySelector('#result-step');
const emailInput = document.querySelector('#email');
const codeInput = document.querySelector('#code');

const sendRequest = async (path, options) => {
  const response = await fetch(path, options);
  if (response.ok) return response;
  const { code, message } = await response.json();
  throw Object.assign(new Error(message), { code });
};

const postJson = (path, body) =>
  sendRequest(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });

const showStep = (activeStep) => {
  for (const step of [emailStep, codeStep, resultStep]) step.hidden = step !== activeStep;
  (activeStep.querySelector('input') ?? activeStep).focus();
};

const addSubmitHandler = (form, submitForm) =>
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    for (const alert of document.querySelectorAll('[role=alert]')) alert.textContent = '';
    const submitButton = form.querySelector('button');
    submitButton.disabled = true;
    try {
      await submitForm();
    } catch ({ code }) {
      const message = MESSAGE_BY_ERROR_CODE[code] ?? UNAVAILABLE_MESSAGE;
      form.querySelector('[role=alert]').textContent = message;
    }
    submitButton.disabled = false;
  });

addSubmitHandler(emailStep, async () => {
  await postJson('auth/code', { email: emailInput.value });
  document.querySelector('#recipient').textContent = emailInput.value;
  codeStep.reset();
  showStep(codeStep);
});

addSubmitHandler(codeStep, async () => {
  const credentials = { email: emailInput.value, code: codeInput.value };
  const response = await postJson('auth/verify', credentials);
  const { token } = await response.json();
  await sendRequest('account', { method: 'DELETE', headers: { authorization: `Bearer ${token}` } });
  showStep(resultStep);
});

document.querySelector('#restart').addEventListener('click', () => showStep(emailStep));
