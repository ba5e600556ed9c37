.masthead,
.hero {
  background: var(--primary);
  color: var(--on-primary);
}

.masthead .column {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px 14px;
  padding-top: 22px;
  font-size: var(--heading);
  font-weight: 600;
  line-height: 1.25;

  p {
    flex: 1 1 9rem;
  }
}

.logo {
  box-sizing: content-box;
  max-width: 200px;
  border-radius: 10px;
  object-fit: contain;

  &.backed {
    padding: 8px;
    background: var(--logo-backing);
    box-shadow: 0 0 0 1px #8883;
  }
}

.hero {
  /* The overlap hides a seam under the masthead at fractional zoom. */
  margin-top: -1px;
  padding: 20px 0;
  border-bottom: 1px solid var(--primary-edge);
}

h1 {
  margin-bottom: 4px;
  font-size: clamp(1.5rem, 1.2rem + 2vw, 2.5rem);
  letter-spacing: -0.015em;
  line-height: 1.18;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  font-size: var(--small);

  .hero & {
    margin-top: 14px;
  }

  dt {
    font-size: var(--caption);
  }

  dd {
    font-weight: 600;
  }
}

.contact {
  margin-top: 36px;

  h2 {
    margin-bottom: 12px;
    font-size: 1rem;
  }

  ul {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
  }

  svg {
    flex: none;
    width: 18px;
    height: 18px;
    fill: none;
    stroke: var(--primary-edge);
    stroke-width: 2;
    stroke-linejoin: round;
  }
}

/* In a short window, such as the wizard's preview, the header leaves room for the first services. */
@media screen and (max-height: 520px) {
  .masthead .column {
    padding-top: 10px;
  }
  .logo {
    width: auto;
    height: 28px;
    &.backed {
      padding: 4px;
    }
  }
  .hero {
    padding: 8px 0 10px;
  }
  .hero .facts {
    margin-top: 4px;
  }
}
