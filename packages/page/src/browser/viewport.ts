/** The root margin that leaves out whatever is behind the pinned bar. */
export const ABOVE_THE_BAR = '0px 0px -72px 0px';

/**
 * Lets each photo load as it nears the screen, until the returned function is called.
 * Left to itself, a browser would fetch three screens of them against the cover.
 */
export function revealPhotos() {
  const observer = new IntersectionObserver(
    (entries) => {
      for (const { target, isIntersecting } of entries)
        if (isIntersecting) target.setAttribute('data-near', '');
    },
    { rootMargin: '30% 0px' },
  );
  document.querySelectorAll('.photo').forEach((photo) => observer.observe(photo));
  return () => observer.disconnect();
}
