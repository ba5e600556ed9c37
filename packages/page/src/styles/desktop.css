@media screen and (min-width: 60rem) {
  body {
    --gap: 44px;
    padding-bottom: 3rem;
  }

  .column {
    max-width: 70rem;
  }

  .layout {
    grid-template-columns: minmax(0, 1fr) 21rem;
    gap: 0 56px;
    padding-top: var(--gap);

    > * {
      grid-column: 1;
      margin-bottom: var(--gap);
    }

    > .side {
      position: sticky;
      top: 24px;
      grid-area: 1 / 2 / span 9;
      margin: 0;
    }
  }

  .contact {
    margin-top: 12px;
  }

  .summary {
    display: grid;
    max-height: calc(100vh - 48px);
    padding: 20px 24px;
    overflow: auto;
    box-shadow: 0 10px 32px #00000012;

    .ledger,
    .bar {
      display: contents;
    }

    .ledger div {
      font-size: var(--small);
    }

    /* The bar's large total takes the place of the ledger's own row. */
    .ledger .ledger-total {
      display: none;
    }

    .total {
      margin: 12px 0 6px;
      padding-top: 16px;
      border-top: 1px solid var(--hairline);

      strong {
        font-size: 2.375rem;
      }

      .long {
        font-size: 1.5rem;
      }
    }

    .ledger-total ~ div,
    .bar .button,
    .other-steps,
    .validity {
      order: 1;
    }

    .bar .button {
      margin-top: 14px;
    }

    .validity {
      text-align: center;
    }
  }
}
