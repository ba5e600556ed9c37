.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(8.5rem, 1fr));
  gap: 14px 20px;
  padding: 18px;
  font-size: var(--small);

  dt {
    color: var(--muted);
    font-size: var(--caption);
  }

  dd {
    font-weight: 600;
  }
}

.next-steps {
  display: grid;
  gap: 10px;
}

.how-to-pay {
  display: grid;
  gap: 12px;
  padding: 20px;

  h2 {
    margin: 0;
    font-size: var(--heading);
  }

  .prose {
    font-size: var(--small);
  }

  .total strong {
    font-size: clamp(1.25rem, 8vw, 2rem);
    white-space: normal;
  }

  .total .muted {
    white-space: normal;
  }
}

.clabe {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 8px;
  padding-top: 12px;
  border-top: 1px solid var(--hairline);

  .muted {
    width: 100%;
  }

  strong {
    font-size: var(--small);
    font-variant-numeric: tabular-nums;
  }
}

.record {
  .section-head {
    margin-top: 22px;
    padding-bottom: 6px;
    border-bottom: 1px solid var(--outline);
  }

  h3 {
    color: var(--muted);
    font-size: var(--caption);
    letter-spacing: 0.1em;
    text-transform: uppercase;
  }

  ul + .ledger {
    margin-top: 12px;
  }
}

.signed-line {
  padding: 12px 0;
  border-bottom: 1px solid var(--hairline);

  > div:first-of-type {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0 12px;
  }

  .line-name {
    flex: 1 1 9rem;
  }
}
