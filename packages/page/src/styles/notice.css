@import './base.css';

main {
  display: grid;
  align-content: center;
  max-width: 28rem;
  min-height: 90vh;
  margin: auto;
  padding: 24px;
  text-align: center;
}

section {
  padding: 28px 0;

  & + & {
    border-top: 1px solid var(--hairline);
  }
}

h1 {
  margin-bottom: 8px;
  font-size: 1.25rem;
  line-height: 1.25;
}
