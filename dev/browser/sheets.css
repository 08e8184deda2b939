/* The stack's scene of a form sheet is the backdrop, and its only child is the sheet. */
div:has(> div > div > div > [data-testid='sheet-grabber']) {
  justify-content: flex-end;
  background: light-dark(rgb(0 0 0 / 35%), rgb(0 0 0 / 55%)) !important;

  > div {
    /* A detent is a fraction of the height between the insets; iOS adds the bottom inset. */
    --detent-height: calc(
      (100% - var(--inset-top) - var(--inset-bottom)) * var(--sheet-detent, 0.62)
    );

    flex: 0 0 calc(var(--detent-height) + var(--inset-bottom));
    overflow: hidden;
    border-radius: 28px 28px 0 0;
  }
}

[data-testid='sheet-grabber']::before {
  content: '';
  width: 36px;
  height: 5px;
  margin: 6px auto 0;
  border-radius: 3px;
  background: light-dark(#b9c0cb, #4a5564);
}

/* The scenes below an open sheet stay in view. The stack has already set aria-hidden on them. */
div:has(~ div:not([aria-hidden='true']) > div > div > div > [data-testid='sheet-grabber']) {
  display: flex !important;
  interactivity: inert;
}
