@import '../base.css';

html,
body,
#root {
  height: 100%;
  overflow: clip;
  background: var(--background);
}

#root {
  display: flex;
  flex-direction: column;
  isolation: isolate;
}

/* A phone has no scrollbars and no focus outlines, and selects text only in fields. */
* {
  scrollbar-width: none;
  -webkit-tap-highlight-color: transparent;
}

body {
  user-select: none;
}

input,
textarea {
  outline: none;
}

/* A browser scrolls a clipping view to reach a focused field, and a phone does not. */
[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A phone keeps a covered screen laid out, and so its lists' sizes and scroll offsets. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A phone's multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* A page cannot set env(safe-area-inset-*), so pad the element that measures those values. */
body > [style*='safe-area-inset'] {
  padding: 47px 0 34px !important;
}

#splash,
#system-bars {
  position: fixed;
  inset: 0;
}

#splash {
  align-content: center;
  background: var(--background);
  color: var(--accent);
  font: 46px VT323-Regular;
  text-align: center;
  text-shadow: 0 0 12px var(--accent-glow);
}

#system-bars {
  padding: 19px 32px;
  color: var(--text-strong);
  font: 14px IBMPlexMono-SemiBold;
  pointer-events: none;
}

#system-bars::after {
  content: '';
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: #ffffff59;
}

/* A small phone has a thin status bar and a home button. */
@media (height < 600px) {
  body > [style*='safe-area-inset'] {
    padding: 20px 0 0 !important;
  }

  #system-bars {
    padding: 2px 16px;
    font-size: 12px;
  }

  #system-bars::after {
    display: none;
  }
}

#permission-prompt {
  width: 240px;
  padding: 8px 20px 20px;
  border: 0;
  border-radius: 24px;
  background: #2c2c2e;
  color: white;
  font: 17px/22px system-ui;
  text-align: center;

  &::backdrop {
    background: #00000080;
  }

  form {
    display: flex;
    gap: 8px;
  }

  button {
    flex: 1;
    height: 48px;
    border: 0;
    border-radius: 24px;
    background: #48484a;
    color: inherit;
    font: 15px system-ui;
  }
}

.viewfinder {
  position: absolute;
  inset: 0;
  overflow: hidden;
  background: radial-gradient(at 50% 40%, #3a2b22, #251b16);

  img {
    position: absolute;
    top: 50%;
    left: 50%;
    max-width: 93%;
    max-height: 68%;
    box-shadow: 0 8px 28px #00000099;
    filter: brightness(0.92);
    rotate: -1.2deg;
    translate: -50% -50%;
  }

  &[data-page='blank-wall'] img {
    min-width: 110%;
    min-height: 110%;
  }

  &::after {
    content: '';
    position: absolute;
    inset: 0;
    background: radial-gradient(circle at 50% 45%, #fff8e066, #fff8e026 55%, #fff8e00d);
    mix-blend-mode: plus-lighter;
    opacity: 0;
    transition: opacity 150ms;
  }

  &[data-torch='true']::after {
    opacity: 0.5;
  }
}
