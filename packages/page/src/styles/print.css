@page {
  margin: 16mm;
}

@media print {
  html {
    background: none;
    font-size: 10pt;
  }

  body,
  .column {
    max-width: none;
    padding: 0;
  }

  /* Browsers leave backgrounds out, so the brand shows as a rule and the text turns dark. */
  .cover,
  .cover:not(.pictured),
  .cover .masthead,
  .cover .headline {
    min-height: 0;
    margin: 0;
    padding: 0;
    background: none;
    color: inherit;
  }

  .cover .headline {
    padding: 14px 0;
    border-bottom: 3px solid var(--primary-edge);
  }

  .logo,
  .recommended,
  .tick {
    print-color-adjust: exact;
  }

  .layout {
    padding: 0;
    display: block;

    > * {
      margin-top: 16px;
    }
  }

  .line,
  .signed-line {
    padding: 8px 0;
  }

  .line,
  .signed-line,
  .how-to-pay,
  .ledger,
  .facts,
  .contact {
    break-inside: avoid;
  }

  .ledger,
  .contact {
    break-before: avoid;
  }

  h2,
  .section-head {
    break-after: avoid;
  }

  ::details-content {
    content-visibility: visible;
  }

  .contact .button {
    min-height: 0;
    padding: 0;
    border: 0;
    background: none;
    text-align: left;
  }

  .contact {
    margin-top: 20px;

    h2 {
      margin: 0;
    }

    ul {
      column-gap: 20px;
    }
  }

  .bar,
  .sign,
  .cover picture,
  .cover .total,
  .line .photo,
  .work,
  .chat,
  .contact svg,
  .line .stepper,
  .stepper button,
  button.button,
  [data-pdf],
  summary {
    display: none;
  }
}
