import type { RefObject } from 'preact';
import { useEffect, useState } from 'preact/hooks';
import type { SubmitPlace } from '../../view/controls';

const GAP = 16;

/** The pinned button leads to what is left to do in the form, and steps aside for the form's own button. */
export function useFormJump(formRef: RefObject<HTMLFormElement | null>, isFilled: () => boolean) {
  const [submitPlace, setSubmitPlace] = useState<SubmitPlace>('away');
  const submitButton = () => formRef.current?.querySelector<HTMLElement>('[type=submit]');
  // The bar's height follows the size of the type. On a desktop it is no box, and has none.
  const barHeight = () => document.querySelector('.bar')?.getBoundingClientRect().height ?? 0;

  useEffect(() => {
    const submit = submitButton();
    if (!submit) return;
    function locate() {
      const { top = 0, bottom = 0 } = submit?.getBoundingClientRect() ?? {};
      const middle = (top + bottom) / 2;
      if (middle < 0 || middle > innerHeight) setSubmitPlace('away');
      else setSubmitPlace(bottom > innerHeight - barHeight() ? 'behind-bar' : 'in-view');
    }
    // Scrolling is followed only while the button is on the screen, so it costs a long list nothing.
    const stop = () => removeEventListener('scroll', locate);
    const observer = new IntersectionObserver(
      (entries) => {
        if (entries.pop()?.isIntersecting) addEventListener('scroll', locate, { passive: true });
        else stop();
        locate();
      },
      { threshold: [0, 0.5, 1] },
    );
    observer.observe(submit);
    return () => {
      observer.disconnect();
      stop();
    };
  }, []);

  function onJump(event: Event) {
    // Following the link, or scrollIntoView, would also move the app that frames the preview.
    event.preventDefault();
    const form = formRef.current;
    const submit = submitButton();
    if (!form || !submit) return;
    if (isFilled()) {
      // The focus stops short of the button, so that a key held down signs nothing.
      (form.querySelector<HTMLElement>('.callout') ?? form.querySelector('canvas'))?.focus({
        preventScroll: true,
      });
      scrollBy(0, submit.getBoundingClientRect().bottom + GAP + barHeight() - innerHeight);
    } else {
      form.querySelector('h2')?.focus({ preventScroll: true });
      scrollBy(0, form.getBoundingClientRect().top - GAP);
    }
  }

  return { submitPlace, onJump };
}
