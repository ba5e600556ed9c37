:root {
  --ink: #1b1b1d;
  --muted: #5c5c63;
  --hairline: #e4e4e7;
  --outline: #85858c;
  --wash: #f2f2f4;
  --danger: #b3261e;
  color-scheme: only light;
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
  font:
    1rem/1.45 system-ui,
    -apple-system,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: break-word;
  word-break: break-word;
}

.muted {
  color: var(--muted);
  font-size: 0.875rem;
  font-weight: 400;
}
