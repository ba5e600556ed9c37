.tick,
.seal {
  --icon: url('./icons/check.svg');
  display: grid;
  flex: none;
  width: 26px;
  height: 26px;
  padding: 3px;
  border: 1.5px solid var(--outline);
  border-radius: 8px;
  appearance: none;
  cursor: inherit;
}

.tick:checked,
.seal {
  border-color: var(--primary-edge);
  background: var(--primary);

  &::before {
    content: '';
    background: var(--on-primary);
    mask-image: var(--icon);

    @media (forced-colors: active) {
      background: CanvasText;
    }
  }
}

.tick[type='radio'] {
  border-radius: 50%;
}

.tick:disabled {
  --icon: url('./icons/lock.svg');
  opacity: 1;

  &,
  + * {
    cursor: default;
  }
}

.stepper {
  display: flex;
  flex: none;
  margin-left: auto;
  border-radius: 12px;
  background: var(--wash);

  button {
    width: 44px;
    min-height: 44px;
    border-radius: 12px;
    font-size: 1.25rem;
    user-select: none;
  }

  input {
    width: max(44px, 4.4ch);
    border-radius: 6px;
    font-weight: 600;
    text-align: center;
    appearance: textfield;

    &::-webkit-inner-spin-button {
      display: none;
    }
  }
}

@media screen {
  .stepper + .amount {
    display: none;
  }
}
