.tick {
  display: grid;
  place-content: center;
  flex: none;
  width: 26px;
  height: 26px;
  border: 1.5px solid var(--outline);
  border-radius: 8px;
  background: #fff;
  appearance: none;
  cursor: inherit;
}

.tick:checked {
  border-color: var(--primary-edge);
  background: var(--primary);

  &::before {
    content: '';
    width: 18px;
    height: 18px;
    background: var(--on-primary);
    clip-path: var(--icon);

    @media (forced-colors: active) {
      background: CanvasText;
    }
  }
}

.tick[type='radio'] {
  border-radius: 50%;
}

.tick:disabled {
  --icon: path(
    'M5.2 7.5V5.6a3.8 3.8 0 0 1 7.6 0v1.9q1.7 0 1.7 1.7v5q0 1.7-1.7 1.7H5.2q-1.7 0-1.7-1.7v-5q0-1.7 1.7-1.7zm1.7 0h4.2V5.6a2.1 2.1 0 0 0-4.2 0z'
  );
  border-color: #0000;
  background: var(--wash);
  opacity: 1;
  cursor: default;

  &::before {
    background: var(--muted);
    transform: scale(0.85);
  }
}

.stepper {
  display: flex;
  flex: none;
  border-radius: var(--button-radius);
  background: var(--wash);
  font-weight: 600;

  &.invalid {
    box-shadow: 0 0 0 2px var(--danger);
  }

  input {
    width: max(44px, 4.4ch);
  }

  button {
    width: 44px;
    min-height: 44px;
    border-radius: inherit;
    font-size: var(--heading);
  }

  input {
    border-radius: 6px;
    text-align: center;
  }
}
