async function copy(button: HTMLElement) {
  const { copy: digits = '', copied = '' } = button.dataset;
  // Where the clipboard is refused, the digits are left selected, to be copied by hand.
  if (button.previousElementSibling) getSelection()?.selectAllChildren(button.previousElementSibling);
  await navigator.clipboard.writeText(digits);
  getSelection()?.removeAllRanges();
  button.querySelector('span')?.replaceChildren(copied);
}

// Listens on the document, because right after signing the record and its buttons arrive later.
document.addEventListener('click', ({ target }) => {
  if (!(target instanceof Element)) return;
  const button = target.closest<HTMLElement>('[data-copy]');
  if (button) void copy(button);
});
