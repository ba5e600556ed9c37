@page {
  margin: 16mm;
}

@media print {
  html {
    font-size: 10pt;
  }

  body,
  .column,
  .masthead .column {
    max-width: none;
    padding: 0;
  }

  /* Browsers leave backgrounds out, so the brand shows as a rule and the text turns dark. */
  .masthead,
  .hero {
    background: none;
    color: inherit;
  }

  .hero {
    padding: 14px 0;
    border-bottom-width: 3px;
  }

  .logo,
  .tick {
    print-color-adjust: exact;
  }

  .layout,
  .record {
    display: block;

    > * {
      margin-top: 16px;
    }
  }

  .line {
    padding: 8px 0;
  }

  .line,
  .ledger,
  .facts,
  .contact {
    break-inside: avoid;
  }

  .ledger,
  .contact {
    break-before: avoid;
  }

  h2 {
    break-after: avoid;
  }

  ::details-content {
    content-visibility: visible;
  }

  .thanks,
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
  .seal,
  .thanks .total,
  .chat,
  .contact svg,
  .stepper,
  button.button,
  summary {
    display: none;
  }
}
