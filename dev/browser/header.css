/* The browser's stack draws a Material header. These rules give it iOS's height, insets and chevron. */
div:has(> div > div > h1[aria-level='1']) {
  height: calc(var(--inset-top) + 44px) !important;
}

div:has(> div > h1[aria-level='1']) {
  > div:first-child > button:not([aria-label$='back']) {
    margin-left: 16px;
  }

  > div:last-child > button {
    margin-right: 16px;
  }

  > div:first-child > [aria-label$='back'] {
    margin-block: 0;

    &::before {
      content: '';
      width: 12px;
      height: 12px;
      margin: 0 4px 0 9px;
      border: solid light-dark(#0b7568, #5ad6c0);
      border-width: 0 0 2.5px 2.5px;
      border-radius: 1.5px;
      box-sizing: border-box;
      rotate: 45deg;
    }

    > div:has(> img),
    > svg {
      display: none;
    }
  }
}
