@import '../base.css';

body {
  background: #222724;
  color: var(--text-strong);
  font: 13px/18px IBMPlexMono-Regular;
}

main {
  display: flex;
  min-height: 100dvh;
  align-items: center;
  justify-content: center;
  gap: 48px;
}

.phone {
  /* The ratio of two lengths: the window's height to the frame's height with its margins. */
  --scale: min(1, tan(atan2(100dvh, 892px)));
  flex: none;
  margin: calc(422px * (var(--scale) - 1)) calc(195px * (var(--scale) - 1));
  overflow: hidden;
  border-radius: 48px;
  background: var(--background);
  box-shadow:
    0 0 0 9px #050706,
    0 0 0 11px #454d48,
    0 24px 64px #000000b3;
  scale: var(--scale);

  iframe {
    display: block;
    width: 390px;
    height: 844px;
    border: 0;
  }
}

.panel {
  display: grid;
  width: 372px;
  gap: 22px;

  h1 {
    margin: 0;
    color: var(--accent);
    font: 40px/40px VT323-Regular;
    text-transform: uppercase;
  }

  p {
    margin: 4px 0 0;
    color: var(--text-secondary);
  }

  h2 {
    margin: 0 0 10px;
    color: var(--text-secondary);
    font: inherit;
    font-size: 12px;
    letter-spacing: 1px;
    text-transform: uppercase;
  }

  button,
  select {
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  :focus-visible {
    outline: 2px solid var(--accent);
    outline-offset: 2px;
  }

  select,
  footer button {
    height: 34px;
    padding: 0 8px;
    border: 1px solid var(--control-border);
    border-radius: 8px;
    background: var(--surface);

    &:hover {
      border-color: var(--accent);
    }
  }

  footer {
    display: flex;
    gap: 8px;

    button {
      flex: auto;
    }
  }
}

.pages {
  display: grid;
  grid-template-columns: repeat(5, 1fr);
  gap: 8px;

  button {
    display: flex;
    flex-direction: column;
    gap: 6px;
    padding: 0;
    border: 0;
    background: none;
    font-size: 11px;
    line-height: 14px;
  }

  .thumbnail {
    width: 68px;
    height: 94px;
    align-content: center;
    overflow: hidden;
    border-radius: 6px;
    outline: 1px solid var(--control-border);
    background: var(--surface);
    font-size: 24px;
    opacity: 0.65;
  }

  img {
    display: block;
    width: 100%;
    height: 100%;
    object-fit: cover;
  }

  button:hover .thumbnail {
    opacity: 1;
  }

  [aria-pressed='true'] {
    color: var(--accent);

    .thumbnail {
      outline: 2px solid var(--accent);
      outline-offset: 2px;
      opacity: 1;
    }
  }
}

.device label {
  display: grid;
  grid-template-columns: 1fr 248px;
  align-items: center;
  margin-top: 6px;
}

/* The panel no longer fits beside the frame. */
@media (width < 840px) {
  .panel {
    display: none;
  }
}

@media (width < 600px) {
  .phone {
    --scale: 1;
    border-radius: 0;
    box-shadow: none;

    iframe {
      width: 100vw;
      height: 100dvh;
    }
  }
}
