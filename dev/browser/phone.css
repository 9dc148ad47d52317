html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}
#root {
  display: flex;
  flex-direction: column;
}

/* Chromium scrolls a hidden overflow to a field focused in a sliding sheet, and then leaves its ground unpainted. */
[role='dialog'] [style*='overflow: hidden'] {
  overflow: clip !important;
}

/* A phone draws no scroll bars beside its content, and no ring inside a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

.boot {
  margin: auto;
  padding: 32px;
  color: #5b6a80;
  font:
    14px/1.5 Inter-Regular,
    sans-serif;
  text-align: center;
}

.day-picker {
  display: grid;
  flex: 1;
  place-items: center;
  background: #0008;
}
.day-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px;
  width: 260px;
  padding: 24px;
  border-radius: 24px;
  background: Canvas;
}
.day-picker input,
.day-picker button {
  height: 48px;
  padding: 0 12px;
  border: 1px solid GrayText;
  border-radius: 12px;
  background: none;
  font:
    16px Inter-Medium,
    sans-serif;
}
.day-picker input {
  grid-column: span 2;
}
.day-picker button[type='submit'] {
  border: 0;
  background: #047857;
  color: #fff;
}

.viewfinder {
  display: grid;
  flex: 1;
  place-items: center;
  margin: 0;
  padding: 32px;
  background: #0b0f17;
  color: #e7ebf2;
  font:
    14px/1.5 Inter-Regular,
    sans-serif;
  text-align: center;
}
