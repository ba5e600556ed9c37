export async function shareMessage(text: string) {
  if (!('share' in navigator)) return false;
  return navigator.share({ text }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
}
