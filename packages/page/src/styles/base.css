:root {
  --ink: #1b1b1d;
  --muted: #5c5c63;
  --hairline: #00000017;
  --border: #00000026;
  --outline: #85858c;
  --wash: #0000000d;
  --danger: #b3261e;
  /* Each size and weight is a font that the browser must set up before the first paint, so there are few. */
  --caption: 0.75rem;
  --small: 0.875rem;
  --heading: 1.125rem;
  --large: clamp(1.375rem, 6.6vw, 1.75rem);
  color-scheme: only light;
  font-family:
    system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  -webkit-text-size-adjust: 100%;
  text-size-adjust: 100%;
}

* {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
}

body {
  color: var(--ink);
  line-height: 1.45;
  overflow-wrap: break-word;
  word-break: break-word;
}

h1,
h2,
h3,
strong {
  font-weight: 600;
}

.muted {
  color: var(--muted);
  font-size: var(--small);
  font-weight: 400;
}
