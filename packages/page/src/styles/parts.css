html {
  background: var(--paper);
}

body {
  --gap: 32px;
  --gutter: clamp(16px, 5vw, 32px);
  /* Shapes, not images: the browser would set up a whole document for each SVG before the first paint. */
  --icon: path(
    'M2.9 10.25a1.2 1.2 0 0 1 1.7-1.7l2.5 2.5 6.3-6.3a1.2 1.2 0 0 1 1.7 1.7L7.95 13.6a1.2 1.2 0 0 1-1.7 0z'
  );
}

.column {
  width: 100%;
  max-width: 42rem;
  margin: 0 auto;
  padding: 0 var(--gutter);
}

.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--gap);
  align-items: start;
  padding-top: 26px;
}

/* The font's one file has the weight that it is meant to be seen in. */
h1,
h2,
.cards .line-name,
.total strong {
  font-family: var(--heading-font);
  font-weight: 400;
  letter-spacing: var(--tracking);
}

h2 {
  margin-bottom: 12px;
  font-size: var(--large);
  line-height: 1.25;
}

.headcount,
.summary,
.facts,
.how-to-pay {
  border: 1px solid var(--hairline);
  border-radius: var(--radius);
  background: #fff;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

[hidden] {
  display: none !important;
}

ul {
  list-style: none;
}

fieldset {
  border: 0;
}

button,
input,
select,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

a,
button,
label,
summary {
  cursor: pointer;
  touch-action: manipulation;
}

:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

[tabindex='-1']:focus {
  outline: 0;
}

.amount {
  flex: none;
  margin-left: auto;
  font-variant-numeric: tabular-nums;
}

.amount,
.unbroken {
  white-space: nowrap;
}

/* Each user's text runs in its own direction. */
h1,
.line-name,
.group-name,
.prose p,
.prose li,
.facts dd,
.masthead p {
  unicode-bidi: plaintext;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px clamp(14px, 6vw, 28px);
  border: 1px solid var(--accent-edge);
  border-radius: var(--button-radius);
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;

  &.quiet {
    min-height: 46px;
    padding: 8px 16px;
    border-color: var(--border);
    background: #fff;
    color: inherit;
    font-size: var(--small);
    font-weight: 400;
  }
}

/* A double tap would select the label. */
button {
  user-select: none;
}

.button:active,
button:active,
summary:active {
  opacity: 0.7;
}

button:disabled,
button[aria-disabled] {
  cursor: default;
  opacity: 0.55;
}

.problem {
  color: var(--danger);
  font-size: var(--small);
  font-weight: 600;
}

.callout,
.badge {
  background: #fff5dc;
  color: #563a00;
}

.callout {
  padding: 14px 16px;
  border: 1px solid #e6c36a;
  border-radius: 12px;
  font-size: var(--small);

  h2,
  h3 {
    margin-bottom: 6px;
    font-size: 1rem;
    line-height: 1.3;
  }

  ul {
    margin: 8px 0;
    padding-left: 20px;
    list-style: disc;
  }
}

.badge {
  display: inline-block;
  margin-left: 6px;
  padding: 1px 8px;
  border-radius: 10px;
  font-size: var(--caption);
  font-family: system-ui, sans-serif;
  font-weight: 600;
  letter-spacing: 0;
  vertical-align: 1px;
}
