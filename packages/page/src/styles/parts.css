.column {
  max-width: 42rem;
  margin: 0 auto;
  padding: 0 clamp(16px, 5vw, 32px);
}

.layout,
.record {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 28px;
  align-items: start;
}

.layout {
  padding-top: 22px;
}

h2 {
  margin-bottom: 6px;
  font-size: var(--heading);
  line-height: 1.3;
}

ul {
  list-style: none;
}

fieldset {
  border: 0;
}

button,
input {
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
  white-space: nowrap;
}

/* Each user's text runs in its own direction. */
h1,
.line-name,
.group-name,
.prose,
.facts dd,
.masthead p {
  unicode-bidi: plaintext;
}

.prose {
  color: #3f3f45;
  white-space: pre-wrap;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px clamp(14px, 6vw, 28px);
  border: 1px solid var(--accent-edge);
  border-radius: 14px;
  background: var(--accent);
  color: var(--on-accent);
  font-weight: 600;
  text-decoration: none;

  &.quiet {
    min-height: 46px;
    padding: 8px 16px;
    border-color: #cfcfd4;
    background: #fff;
    color: inherit;
    font-size: var(--small);
    font-weight: 400;
  }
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

  h3 {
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
  font-weight: 600;
  vertical-align: 1px;
}
