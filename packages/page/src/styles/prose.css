.prose {
  color: #3f3f45;
  white-space: pre-wrap;

  > * + * {
    margin-top: 0.4em;
  }

  a {
    position: relative;
    color: inherit;
    text-underline-offset: 2px;
  }

  ul {
    padding-left: 1.3em;
    list-style: disc;
  }

  .line &,
  .signed-line &,
  .small-print & {
    font-size: var(--small);
  }
}

.ticked {
  ul {
    padding: 0;
    list-style: none;
  }

  li {
    position: relative;
    padding: 1px 0 1px 24px;

    &::before {
      content: '';
      position: absolute;
      top: calc(0.725em - 8px);
      left: -1px;
      width: 18px;
      height: 18px;
      background: var(--primary-edge);
      clip-path: var(--icon);
      print-color-adjust: exact;
    }
  }
}

.greeting .prose {
  color: inherit;
  font-family: var(--greeting-font);
  font-size: clamp(1.125rem, 1rem + 0.6vw, 1.375rem);
  line-height: 1.5;
}

.contact {
  margin-top: 40px;

  h2 {
    margin-bottom: 14px;
    font-size: var(--heading);
  }

  ul {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin-bottom: 20px;
  }

  p {
    white-space: pre-line;
    unicode-bidi: plaintext;
  }

  .icon {
    stroke: var(--primary-edge);
  }
}
