/** Shows what a phone's share sheet would receive, in a browser dialog. */
export function openShareSheet(...contents) {
  const closeButton = document.createElement('button');
  closeButton.textContent = 'Close share sheet';

  const dialog = document.createElement('dialog');
  dialog.ariaLabel = 'Share sheet';
  dialog.style.cssText = 'display:grid;gap:16px;border:0;border-radius:16px;font:15px system-ui';
  dialog.append(...contents, closeButton);
  dialog.addEventListener('close', () => dialog.remove());
  closeButton.addEventListener('click', () => dialog.close());

  document.body.append(dialog);
  dialog.showModal();
}
