:root {
  --ink: #1b1b1d;
  --muted: #5c5c63;
  --hairline: #e4e4e7;
  --outline: #85858c;
  --wash: #f2f2f4;
  --danger: #b3261e;
  /* Each size and weight is a font that the browser must set up before the first paint, so there are few. */
  --caption: 0.75rem;
  --small: 0.875rem;
  --heading: 1.125rem;
  --large: clamp(1.25rem, 6.2vw, 1.5rem);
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
  background: #fff;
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
