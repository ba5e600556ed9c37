.stack {
  display: grid;
  gap: 14px;

  textarea {
    background: #fff;
  }
}

.sheet {
  width: calc(100% - 16px);
  max-width: 28rem;
  /* At the top, where a phone's keyboard leaves it in view. */
  margin: min(4vh, 5vw) auto;
  padding: 20px;
  border: 0;
  border-radius: var(--radius);
  color: inherit;

  &::backdrop {
    background: #00000094;
  }

  [role='radiogroup'] label {
    display: flex;
    align-items: center;
    gap: 12px;
    min-height: 44px;
  }

  input {
    flex: none;
    width: 24px;
    height: 24px;
    accent-color: var(--primary-edge);
  }
}

.sheet-head {
  display: flex;
  align-items: start;
  justify-content: space-between;

  button {
    flex: none;
    width: 44px;
    height: 44px;
    margin: -8px -12px;
  }
}
