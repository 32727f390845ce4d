@import '../tokens.css';

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: var(--ground);
  color: var(--text);
  font:
    15px/20px system-ui,
    sans-serif;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone draws no scroll bars, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A covered screen keeps its layout on a phone. Without one, its list would render every row. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

.phone-notice {
  margin: auto 32px;
  text-align: center;
}

.date-picker {
  background: var(--ground);
  border: 0;
  border-radius: 10px;
  color: var(--text);
  font: inherit;
  height: 44px;
  padding: 0 12px;
}

/* Drawn above the app's modals, which react-native-web puts at z-index 9999. */
.system-overlay {
  background: rgb(0 0 0 / 40%);
  display: grid;
  inset: 0;
  place-items: center;
  position: fixed;
  z-index: 20000;
}
