/* Keeps the end of the page, and whatever takes the focus, clear of the pinned bar. */
html {
  scroll-padding: 3rem 0 7.5rem;
}

body {
  padding-bottom: 7rem;
}

.summary {
  margin-top: -28px;
}

.ledger {
  padding-top: 12px;

  div {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
    padding: 3px 0;
  }

  .ledger-total {
    margin-top: 8px;
    padding-top: 10px;
    border-top: 1px solid var(--hairline);
    font-weight: 600;
  }
}

.bar {
  position: fixed;
  z-index: 1;
  inset: auto 0 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px max(clamp(16px, 5vw, 32px), 50% - 19rem);
  padding-bottom: max(10px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--hairline);
  background: #fff;
  box-shadow: 0 -6px 20px #0000000d;

  /* In large type the button takes a row of its own, and the figure stays whole. */
  .total {
    flex: 1 1 min-content;
  }

  .button {
    flex: none;
    padding-inline: clamp(14px, 4.5vw, 28px);
  }
}

@media (max-width: 59.99rem) {
  [data-submit='in-view'] .button {
    visibility: hidden;
  }

  /* The sentence above the form's own button gives the total meanwhile. */
  [data-submit='behind-bar'] {
    opacity: 0;
    pointer-events: none;
  }
}

.total {
  line-height: 1.2;

  strong {
    display: block;
    font-size: var(--large);
    font-variant-numeric: tabular-nums;
    letter-spacing: -0.01em;
    white-space: nowrap;
  }

  .long {
    font-size: clamp(0.8125rem, 4vw, 1.25rem);
  }
}
