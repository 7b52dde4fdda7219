/* A phone draws no focus ring around a text field, and its scroll bars take no space. */
input {
  outline: none;
}

[data-testid='phone-frame'] *,
[aria-modal] * {
  scrollbar-width: none;
}

/* A swipe with the mouse would otherwise select text. */
[data-testid='phone-frame'] {
  user-select: none;
}
