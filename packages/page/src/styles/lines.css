.headcount {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  padding: 14px 16px;

  p {
    flex: 1 1 6rem;
  }

  .muted {
    display: block;
  }
}

.lines > section + section {
  margin-top: var(--gap);
}

.section-head,
.group legend {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 12px;
}

.section-head h2 {
  margin: 0;
}

.line {
  display: flex;
  align-items: flex-start;
  gap: 14px;
  padding: 16px 0;
  border-bottom: 1px solid var(--hairline);

  /* A change in one row leaves the layout and paint of the others alone. */
  @media screen {
    contain: layout;
  }

  .photo {
    flex: none;
    width: clamp(68px, 21vw, 92px);
    aspect-ratio: 1;
  }

  &:last-child {
    padding-bottom: 4px;
    border-bottom: 0;
  }
}

/*
 * In a long list the rows out of view are not laid out or painted, so a tap costs what it does in a short one.
 * Their heights are guesses until then, which only a browser that anchors the scroll can hide.
 */
@supports (overflow-anchor: auto) {
  @media screen {
    section > .far {
      content-visibility: auto;
      contain-intrinsic-size: 1px 6rem;
      contain-intrinsic-height: auto 6rem;
      /* Room for a focus ring. */
      overflow-clip-margin: 4px;
    }
  }
}

.line-text {
  flex: 1;

  > .prose,
  > .muted {
    margin: 2px 0;
  }
}

.line-head {
  display: flex;
  justify-content: space-between;
  gap: 12px;
  /* Stretches the target to a thumb's height without moving the text. */
  margin: -14px 0 -4px;
  padding: 14px 0 4px;
}

.line-name {
  padding: 0.125rem 0;
  font-weight: 600;
  line-height: 1.375rem;
  text-align: left;
}

.recommended {
  width: fit-content;
  margin-bottom: 6px;
  padding: 2px 10px;
  border: 1px solid var(--primary-edge);
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-size: var(--caption);
  font-weight: 600;
}

.line-price {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 12px;
  margin-top: 4px;

  /* A long amount sends the stepper below it rather than break in two. */
  > :first-child {
    flex: 1 1 min-content;
  }

  strong {
    margin-right: 2px;
    white-space: nowrap;
  }

  /* The stepper's place is kept, so its coming and going does not move the rows below. */
  section > .adjustable & {
    min-height: 44px;
  }

  .adjustable & {
    line-height: 1.3;

    .muted {
      display: block;
    }
  }
}

/* Beside a photo, a small phone has no room for both a price and its stepper, so they take the width below it. */
@media screen and (max-width: 24rem) {
  .line.adjustable {
    display: flow-root;

    .photo {
      float: left;
      min-height: 0;
      margin: 0 14px 6px 0;
      aspect-ratio: 1;
    }

    .line-price {
      clear: left;
    }
  }
}

.line-price .problem,
.headcount .problem {
  flex: 1 0 100%;
}

summary {
  display: flex;
  align-items: center;
  gap: 8px;
  width: fit-content;
  min-height: 44px;
  margin: 0 0 -10px;
  padding-bottom: 14px;
  font-size: var(--small);
  white-space: nowrap;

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
}
