interface Watcher {
  /** Called once, when the row comes within a screen's height of the view. */
  onNear: () => void;
  /** Called before an event reaches the row's controls, so listeners added now still get it. */
  onUse: () => void;
}

const watchers = new WeakMap<EventTarget, Watcher>();

const nearness = new IntersectionObserver(
  (entries) => {
    for (const { target } of entries.filter((entry) => entry.isIntersecting)) {
      nearness.unobserve(target);
      watchers.get(target)?.onNear();
    }
  },
  // Without a root of its own, the margin would be ignored in the preview's frame.
  { root: document, rootMargin: '100% 0px' },
);

// Assistive software can work a control that was never scrolled to.
for (const type of ['click', 'input', 'toggle'])
  addEventListener(
    type,
    (event) => event.composedPath().forEach((step) => watchers.get(step)?.onUse()),
    true,
  );

/** Watches a row until the returned function is called. */
export function watchRow(row: Element, watcher: Watcher) {
  watchers.set(row, watcher);
  nearness.observe(row);
  return () => nearness.unobserve(row);
}
