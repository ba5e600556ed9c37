.photo {
  position: relative;
  display: block;
  overflow: hidden;
  border-radius: calc(var(--radius) * 0.75);
  background: var(--wash);
  cursor: zoom-in;

  img {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  &[data-more]::after {
    content: '+' attr(data-more);
    position: absolute;
    right: 6px;
    bottom: 6px;
    padding: 0 6px;
    border-radius: 9px;
    background: #000a;
    color: #fff;
    font-size: var(--caption);
  }

  /* A lazy image that is not displayed is not fetched. The script marks those near the screen. */
  @media screen and (scripting: enabled) {
    &:not([data-near]) img {
      display: none;
    }
  }
}

/* The first photo or two are larger, by as much as makes every row full. */
.gallery {
  display: grid;
  grid-template-columns: repeat(6, 1fr);
  gap: 8px;

  .photo {
    grid-column: span 2;
    aspect-ratio: 1;
  }

  > :first-child:nth-last-child(3n + 1) {
    grid-column: span 6;
    aspect-ratio: 16/9;
  }

  > :first-child:nth-last-child(3n + 2),
  > :nth-child(2):nth-last-child(3n + 1) {
    grid-column: span 3;
    aspect-ratio: 1;
  }

  > :first-child:nth-last-child(3n) {
    grid-area: span 2 / span 4;
    aspect-ratio: auto;
  }
}

.viewer[open] {
  display: flex;
  flex-direction: column;
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  border: 0;
  background: #0c0c0d;
  color: #fff;

  :focus-visible {
    outline-color: #fff;
    outline-offset: -2px;
  }
}

html:has(.viewer) {
  overflow: hidden;
}

.viewer-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 20px;
  padding: 12px 16px;

  &.steps {
    justify-content: center;
    padding-bottom: max(20px, env(safe-area-inset-bottom));
    font-size: var(--small);
    font-variant-numeric: tabular-nums;
  }

  button {
    display: grid;
    place-content: center;
    flex: none;
    width: 48px;
    height: 48px;
    border-radius: 50%;
    background: #fff2;
  }
}

.strip {
  display: flex;
  flex: 1;
  min-height: 0;
  overflow: auto hidden;
  overscroll-behavior: contain;
  scroll-snap-type: x mandatory;
  scrollbar-width: none;

  div {
    position: relative;
    flex: 0 0 100%;
    scroll-snap-align: center;
    scroll-snap-stop: always;
  }

  img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
  }
}
