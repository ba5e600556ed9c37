.cover {
  position: relative;
  display: grid;
  grid-template: auto 1fr / minmax(0, 1fr);
  align-items: end;
  border-bottom: 1px solid var(--primary-edge);
  background: var(--primary);
  color: var(--on-primary);

  > * {
    z-index: 0;
  }

  &:not(.pictured) {
    --disc: var(--pattern) calc(100% - 1px), #0000;
    background-image:
      radial-gradient(circle farthest-side at 100% 100%, var(--disc)),
      radial-gradient(circle farthest-side at 100% 100%, var(--disc)),
      radial-gradient(circle farthest-side at 100% 100%, var(--disc));
    background-position: right bottom;
    background-repeat: no-repeat;
    background-size:
      max(24vw, 9rem) max(24vw, 9rem),
      max(36vw, 15rem) max(36vw, 15rem),
      max(48vw, 21rem) max(48vw, 21rem);
  }

  h1 {
    margin: 8px 0 10px;
    font-size: clamp(2.25rem, 1.2rem + 4.4vw, 4.25rem);
    line-height: 1.08;
    text-wrap: balance;

    &.long {
      font-size: clamp(1.75rem, 1.2rem + 2.6vw, 3rem);
      line-height: 1.15;
    }
  }

  .muted {
    color: inherit;
  }

  .total {
    margin-top: 20px;
  }
}

.masthead {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
  margin-top: clamp(18px, 2.4vw, 32px);
  font-weight: 600;
  line-height: 1.25;
}

.logo {
  box-sizing: content-box;
  max-width: 160px;
  border-radius: min(var(--radius), 10px);
  object-fit: contain;

  &.backed {
    padding: 4px;
    background: var(--logo-backing);
    box-shadow: 0 0 0 1px #8883;
  }
}

.headline {
  padding: clamp(44px, 6vw, 80px) 0 clamp(26px, 3.6vw, 48px);
}

.eyebrow {
  font-size: var(--caption);
  font-weight: 600;
  letter-spacing: 0.1em;
  text-transform: uppercase;
  text-wrap: balance;
}

/* Text on a photo stands on at least 55% black, which keeps white readable even on a white photo. */
.pictured {
  min-height: min(clamp(24rem, 38vw, 32rem), 68vh);
  border: 0;
  color: #fff;

  picture,
  picture img {
    position: absolute;
    width: 100%;
    height: 100%;
    inset: 0;
    object-fit: cover;
    object-position: var(--focus);
  }

  .masthead {
    padding: 6px;
    border-radius: min(var(--radius) + 4px, 16px);
    background: #00000094;

    p {
      padding: 4px 8px;
    }

    .logo + p {
      padding-left: 0;
    }
  }

  .headline {
    padding-top: 120px;
    background: linear-gradient(
      #0000,
      #0000000f 22px,
      #0003 48px,
      #00000070 88px,
      #0000008f 120px,
      #000000c4
    );
  }
}

/* In a short window, such as the wizard's preview, the cover leaves room for the first services. */
@media screen and (max-height: 520px) {
  .masthead {
    margin-top: 10px;
  }

  .logo {
    width: auto;
    height: 28px;
  }

  .headline {
    padding: 16px 0;
  }

  .pictured .headline {
    padding-top: 48px;
    background: linear-gradient(#0000, #0003 22px, #0000008f 48px, #000000c4);
  }

  .cover h1 {
    margin: 4px 0;
    font-size: 1.75rem;
  }
}
