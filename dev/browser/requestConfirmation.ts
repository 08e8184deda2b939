import type { Confirmation } from '../../src/services/system';
import './dialogs.css';

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
) {
  const element = document.createElement(tag);
  element.append(...children);
  return element;
}

/** Stands in for the iOS alert, which react-native-web lacks. */
export function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const { title, message, confirmLabel, cancelLabel, isDestructive = false } = confirmation;
  const header = createElement('header', createElement('h2', title));
  if (message) header.append(createElement('p', message));
  const cancelButton = createElement('button', cancelLabel);
  const confirmButton = createElement('button', confirmLabel);
  confirmButton.classList.toggle('destructive', isDestructive);

  const footer = createElement('footer', cancelButton, confirmButton);
  const dialog = createElement('dialog', header, footer);
  Object.assign(dialog, {
    className: 'ios-dialog ios-alert',
    role: 'alertdialog',
    ariaLabel: title,
  });
  cancelButton.addEventListener('click', () => dialog.close());
  confirmButton.addEventListener('click', () => dialog.close('confirmed'));
  document.body.append(dialog);
  dialog.showModal();
  dialog.focus();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirmed');
    });
  });
}
