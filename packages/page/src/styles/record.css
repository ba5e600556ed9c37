.thanks {
  padding: 24px 20px;
  border-radius: 18px;
  background: var(--wash);
  text-align: center;

  h2 {
    font-size: var(--large);
    text-wrap: balance;
  }

  .total {
    margin-top: 16px;
  }
}

.seal {
  width: 52px;
  height: 52px;
  margin: 0 auto 12px;
  border-radius: 50%;

  &::before {
    transform: scale(1.6);
  }
}

.record {
  .line .prose {
    margin-top: 4px;
  }

  .facts {
    padding: 16px;
    border: 1px solid var(--hairline);
    border-radius: 14px;
  }
}
