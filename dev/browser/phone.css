:root {
  color-scheme: light dark;
  --inset-top: 54px;
  --inset-bottom: 34px;
  -webkit-tap-highlight-color: transparent;
}

/* An iPhone with a home button. */
@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

@media (min-width: 500px) {
  html {
    background: light-dark(#cfd5df, #000);
  }

  body {
    width: 390px;
    margin: 0 auto;
    /* Confines modals, which have a fixed position, to the column. */
    contain: paint;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

/* react-native-gesture-handler turns touch scrolling off on every view that has a gesture. */
[style*='touch-action: none'] {
  touch-action: pan-y !important;
}

[data-testid='picture-page'] [style*='touch-action: none'] {
  touch-action: pan-x !important;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-web draws a Material switch: a track, a thumb and an input. This is the iOS shape. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    inset: 2px auto auto 2px;
    background: #fff !important;
    transition: translate 0.15s;
  }

  &:has(> input:checked) > div:nth-child(2) {
    translate: 20px;
  }
}

/* A multiline field grows with its text, as on iOS. */
textarea {
  field-sizing: content;
}
