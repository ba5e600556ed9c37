.line {
  padding: 14px 0;
  border-bottom: 1px solid var(--hairline);
}

.lines .line {
  display: flow-root;

  > :not(.line-head) {
    margin-left: 38px;
  }

  /* A change in one row leaves the layout and paint of the others alone. */
  @media screen {
    contain: layout;
  }
}

/*
 * In a long list the rows out of view are not laid out or painted, so a tap costs what it does in a short one.
 * Their heights are guesses until then, which only a browser that anchors the scroll can hide.
 */
@supports (overflow-anchor: auto) {
  @media screen {
    .far {
      content-visibility: auto;
      contain-intrinsic-size: 1px 5rem;
      contain-intrinsic-height: auto 5rem;
      /* Room for a focus ring. */
      overflow-clip-margin: 4px;
    }
  }
}

/* The price and the details stand beside the stepper, so its coming and going need not move the rows below. */
.line-body {
  .stepper,
  .amount {
    float: right;
    margin-left: 12px;
  }

  /* A long price goes under the stepper rather than break in two. */
  p {
    display: flow-root;
    width: fit-content;
    max-width: 100%;
    word-break: normal;
  }

  .problem {
    padding-top: 4px;
  }

  @media screen {
    .stepper ~ .amount {
      display: none;
    }
  }
}

.line .problem,
.line .prose {
  clear: both;
  font-size: var(--small);
}

.bounds,
.line .badge {
  display: block;
  width: fit-content;
  margin: 0;
}

.line-head {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 2px 12px;
  margin-bottom: 2px;
  line-height: 1.625rem;

  /* The name gives way first. Only a very long amount drops to a row of its own. */
  > :first-child {
    flex: 1 1 9rem;
  }

  label {
    display: flex;
    gap: 12px;
    /* Stretches the target to a thumb's height without moving the text. */
    margin: -12px 0 -8px;
    padding: 12px 0 8px;
    z-index: 0;
  }
}

.line-name {
  padding: 0.125rem 0;
  font-weight: 600;
  line-height: 1.375rem;
  text-align: left;
}

.unchosen .amount {
  color: var(--muted);
}

summary {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  min-height: 44px;
  margin: -8px 0 -12px;
  font-size: var(--small);
  white-space: nowrap;

  /* Hugs the word, not the larger target around it. */
  &:focus-visible {
    position: relative;
    outline: 0;

    &::before {
      content: '';
      position: absolute;
      inset: 10px -5px;
      border-radius: 6px;
      outline: 2px solid;
    }
  }

  &::-webkit-details-marker {
    display: none;
  }

  &::after {
    content: '';
    width: 7px;
    height: 7px;
    border: solid;
    border-width: 0 1.5px 1.5px 0;
    transform: translateY(-2px) rotate(45deg);
  }

  [open] > &::after {
    transform: translateY(2px) rotate(225deg);
  }

  + .prose {
    padding-top: 6px;
  }
}

.group {
  margin: 16px 0 4px;
  padding: 0 12px;
  border: 1px solid #cfcfd4;
  border-radius: 14px;

  legend {
    margin-left: -4px;
    padding: 0 4px;
    font-weight: 600;

    span {
      display: inline-block;
      margin-left: 4px;
    }
  }

  .line:last-child {
    border: 0;
  }
}
