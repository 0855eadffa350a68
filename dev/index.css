@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('../assets/inter/font/inter_regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 500;
  src: url('../assets/inter/font/inter_medium.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  src: url('../assets/inter/font/inter_semibold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('../assets/inter/font/inter_bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

/* As on a phone, a long press or a drag selects no interface text. */
#root {
  display: flex;
  user-select: none;
}

/* A phone draws no focus ring around a text field. */
input,
textarea,
[tabindex='-1'] {
  outline: none;
}

/*
 * native-stack hides an inactive screen with display: none. FlashList then
 * measures every row as 0 high and mounts them all.
 */
#root div[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
[style*='--safe-area'] > div[style*='safe-area-inset-top'] {
  padding: var(--safe-area) !important;
}

/*
 * React Native mirrors textAlign: 'left' in a right-to-left layout.
 * This is the class that react-native-web derives from that style.
 */
html[dir='rtl'] .r-textAlign-fdjqy7 {
  text-align: right;
}

/* A phone's scroll indicators take no space. */
* {
  scrollbar-width: none;
}

/* On a phone, a multiline TextInput grows with its text. */
textarea {
  field-sizing: content;
}

/* Otherwise the browser scrolls and cancels the drag gesture. */
[data-testid='drag-handle'] {
  touch-action: none;
}

.toast {
  position: fixed;
  inset: auto 24px 104px;
  z-index: 100000;
  box-sizing: border-box;
  width: fit-content;
  max-width: 480px;
  margin: auto;
  padding: 12px 20px;
  border-radius: 22px;
  background: #3a3d44;
  box-shadow: 0 4px 20px rgb(0 0 0 / 25%);
  color: #fff;
  font: 14px/20px Inter, sans-serif;
  overflow-wrap: anywhere;
  text-align: center;
  pointer-events: none;
}
