import type { RefObject } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import { ABOVE_THE_BAR } from '../viewport';

const GAP_ABOVE = 16;

/** The pinned button leads to the form, and steps aside once the form's own button is in view. */
export function useFormJump(formRef: RefObject<HTMLFormElement | null>) {
  const [submitInView, setSubmitInView] = useState(false);

  useEffect(() => {
    const submit = formRef.current?.querySelector('[type=submit]');
    const observer = new IntersectionObserver(
      (entries) => entries.forEach((entry) => setSubmitInView(entry.isIntersecting)),
      { rootMargin: ABOVE_THE_BAR },
    );
    if (submit) observer.observe(submit);
    return () => observer.disconnect();
  }, []);

  function onJump(event: Event) {
    // Following the link, or scrollIntoView, would also move the app that frames the preview.
    event.preventDefault();
    const form = formRef.current;
    if (!form) return;
    form.querySelector('h2')?.focus({ preventScroll: true });
    scrollBy(0, form.getBoundingClientRect().top - GAP_ABOVE);
  }

  return { submitInView, onJump };
}
