/* A choose-one group. */
.group {
  position: relative;

  legend {
    width: 100%;
    padding-top: 16px;

    &.unseen {
      position: absolute;
      width: 1px;
      height: 1px;
      padding: 0;
      overflow: hidden;
      clip-path: inset(50%);
    }
  }
}

.cards {
  display: grid;
  gap: 12px;
  margin-top: 12px;

  .line {
    position: relative;
    align-items: stretch;
    padding: 14px;
    border: 1px solid var(--border);
    border-radius: var(--radius);
    background: #fff;
  }

  .chosen {
    border-color: var(--primary-edge);
    box-shadow: 0 0 0 1px var(--primary-edge);
  }

  .line .photo {
    max-height: 11rem;
    min-height: 5.5rem;
    aspect-ratio: auto;
  }

  /* The whole card takes the tap, but for its own controls. */
  .line-head::after {
    content: '';
    position: absolute;
    inset: 0;
  }

  .photo,
  .tick,
  .stepper,
  a {
    position: relative;
    z-index: 1;
  }

  .line-name {
    font-size: 1.25rem;
    line-height: 1.5rem;
  }

  .line-price {
    margin: 0;

    > :first-child {
      flex-basis: 6rem;
    }
  }

  .line-text > .prose {
    margin-top: 8px;
  }

  .ticked li {
    pointer-events: none;
  }

  a {
    pointer-events: auto;
  }
}

.none {
  align-items: center;
  margin: 12px 0 0;
  padding: 11px 14px;
  border: 1px dashed var(--border);
  border-radius: var(--radius);
  font-size: var(--small);
}

@media screen and (min-width: 40rem) {
  .cards {
    grid-template-columns: repeat(auto-fit, minmax(11.5rem, 1fr));
    gap: 22px 12px;
    margin-top: 20px;

    /* Four stand two by two, so that none is left alone on a row. */
    &:has(> :nth-child(4):last-child) {
      grid-template-columns: 1fr 1fr;
    }

    .line {
      flex-direction: column;
      padding: 18px 16px;
    }

    .line .photo {
      width: auto;
      height: 8.5rem;
      margin: -18px -16px 0;
      border-radius: calc(var(--radius) - 1px) calc(var(--radius) - 1px) 0 0;
    }

    /* On the card's edge, so that the names and prices stay in line. */
    .recommended {
      position: absolute;
      z-index: 2;
      top: -12px;
      left: 14px;
      pointer-events: none;
    }
  }
}
