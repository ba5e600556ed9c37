// Listens on the document, because right after signing the record and its button arrive later.
document.addEventListener('click', ({ target }) => {
  if (target instanceof Element && target.closest('[data-print]')) print();
});
