/* react-native-safe-area-context reads its insets from the padding of a hidden element. */
body:has(#framed-screen) > div[style*='safe-area-inset-top'] {
  padding: 50px 0 28px !important;
}

#framed-screen {
  anchor-name: --framed-screen;
}

/* react-native-web appends each Modal to the body. This confines it to the phone's screen. */
body:has(#framed-screen) > div:not(#root):has([aria-modal]) {
  position: fixed;
  position-anchor: --framed-screen;
  inset: anchor(top) anchor(right) anchor(bottom) anchor(left);
  contain: paint;
  border-radius: 44px;
}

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
