/* Keeps the end of the page, and whatever takes the focus, clear of the pinned bar. */
html {
  scroll-padding: 3rem 0 7.5rem;
}

body {
  padding-bottom: 7rem;
}

.summary {
  padding: 14px 16px;
}

.other-steps {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 12px;

  .button {
    flex: auto;
    padding-inline: 10px;
  }
}

.validity {
  margin-top: 12px;
}

.ledger {
  div {
    display: flex;
    flex-wrap: wrap;
    gap: 0 12px;
    padding: 4px 0;
  }

  dt {
    flex: 1 1 6rem;
  }

  .muted {
    display: block;
    font-size: var(--caption);
  }

  .ledger-total {
    margin-top: 8px;
    padding-top: 10px;
    border-top: 1px solid var(--hairline);
    font-weight: 600;

    ~ div {
      padding: 2px 0;
      color: var(--muted);
      font-size: var(--small);
    }
  }
}

/* The payments stand along a line, in their order. */
.payments {
  padding-top: 8px;

  .callout + & {
    margin-top: 16px;
  }

  div {
    position: relative;
    margin-left: 5px;
    padding: 0 0 22px 22px;
    border-left: 1px solid var(--border);

    &::before {
      content: '';
      position: absolute;
      top: 0;
      left: -6px;
      width: 7px;
      height: 7px;
      border: 2px solid var(--primary-edge);
      border-radius: 50%;
      background: #fff;
    }

    &:last-child {
      margin-bottom: -6px;
      padding-bottom: 0;
      border-color: #0000;
    }

    > * {
      margin-top: -6px;
    }
  }

  dd {
    font-weight: 600;
  }

  .muted {
    font-size: var(--small);
  }
}

.bar {
  position: fixed;
  z-index: 3;
  inset: auto 0 0;
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding: 10px max(var(--gutter), 50% - 19rem);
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

@media (max-width: 22rem) {
  .bar .muted {
    font-size: var(--caption);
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

  /* A long label for the headcount gives way, and never widens the bar. */
  .muted {
    display: block;
    width: 0;
    min-width: 100%;
    margin-bottom: 2px;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  strong {
    display: block;
    font-size: var(--large);
    white-space: nowrap;
  }

  .long {
    font-size: clamp(0.8125rem, 4vw, 1.25rem);
  }
}
