import { CHECKOUT_OUTCOMES } from '../fakeBilling';

/** Resolves to the outcome that the tester picks. */
export const showCheckoutDialog = () =>
  new Promise((resolve) => {
    const buttons = CHECKOUT_OUTCOMES.map(
      ({ outcome, label }) => `<button value="${outcome}" style="height: 44px">${label}</button>`,
    );
    const dialog = document.createElement('dialog');
    dialog.innerHTML = `
      <form method="dialog" style="display: grid; gap: 8px; font-family: sans-serif">
        <h3>Test checkout</h3>${buttons.join('')}
      </form>`;
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue || 'cancelled');
    });
    document.body.append(dialog);
    dialog.showModal();
  });
