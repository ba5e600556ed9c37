@media screen and (min-width: 60rem) {
  .column {
    max-width: 66rem;
  }

  .masthead .column,
  .layout {
    padding-top: 36px;
  }

  .hero {
    padding: 28px 0 36px;

    .facts {
      column-gap: 40px;
      font-size: 1rem;
    }
  }

  .layout {
    grid-template-columns: minmax(0, 1fr) 21rem;
    gap: 0 56px;

    > * {
      grid-column: 1;
      margin-bottom: 28px;
    }

    > .side {
      position: sticky;
      top: 24px;
      grid-area: 1 / 2 / span 4;
      margin: 0;
    }
  }

  .contact {
    margin-top: 12px;
  }

  /* The bar's large total takes the place of the ledger's own row. */
  .summary {
    display: grid;
    padding: 20px 24px 24px;
    border: 1px solid var(--hairline);
    border-radius: 18px;
    box-shadow: 0 8px 28px #0000000f;

    .ledger,
    .bar {
      display: contents;
    }

    .ledger-total {
      display: none;
    }

    .total {
      margin: 12px 0 4px;
      padding-top: 14px;
      border-top: 1px solid var(--hairline);
    }

    .ledger-deposit,
    .button {
      order: 1;
    }

    .button {
      margin-top: 14px;
    }
  }
}
