.sign {
  /* From edge to edge on a phone, where the pad needs all the width. */
  margin: 0 calc(-1 * var(--gutter));
  padding: 28px var(--gutter);
  border: solid var(--hairline);
  border-width: 1px 0;
  background: #fff;

  @media (min-width: 42rem) {
    margin-inline: 0;
    border-width: 1px;
    border-radius: var(--radius);
  }

  h2 {
    margin-bottom: 16px;
  }

  fieldset > * + * {
    margin-top: 16px;
  }

  .button {
    width: 100%;
  }
}

.field {
  display: grid;
  gap: 6px;

  > :first-child {
    font-size: var(--small);
    font-weight: 600;
  }

  input,
  select,
  textarea {
    width: 100%;
    min-height: 50px;
    padding: 0 14px;
  }

  textarea {
    padding-block: 12px;
    resize: vertical;
  }

  input,
  select,
  textarea,
  .pad {
    border: 1px solid var(--outline);
    border-radius: min(var(--radius), 14px);

    :disabled & {
      background: var(--wash);
    }
  }

  [aria-invalid='true'],
  .invalid {
    border-color: var(--danger);
    box-shadow: 0 0 0 1px var(--danger);
  }
}

.pad {
  position: relative;
  /* On a phone held sideways, this leaves room to scroll by. */
  max-width: max(18rem, 100vh);

  canvas {
    display: block;
    width: 100%;
    cursor: crosshair;
    touch-action: none;
    user-select: none;
    -webkit-tap-highlight-color: transparent;

    :disabled & {
      pointer-events: none;
    }
  }

  p {
    position: absolute;
    inset: 74% 12px auto;
    padding-top: 4px;
    border-top: 1px dashed #b4b4ba;
    font-size: var(--caption);
    line-height: 1.1;
    text-align: center;
    pointer-events: none;
    user-select: none;
  }

  .unseen {
    opacity: 0;
  }
}

.pad-actions {
  display: flex;
  justify-content: space-between;
  margin: -6px -8px -12px;

  button {
    min-height: 44px;
    padding: 0 8px;
    border-radius: 8px;
    font-size: var(--small);
    text-decoration: underline;
    text-underline-offset: 3px;
  }
}
