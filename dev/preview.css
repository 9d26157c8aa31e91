aside {
  display: none;
}

@media (min-width: 820px) {
  html {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 32px;
    overflow: hidden;
    background: #dde2e0;
  }

  body {
    flex: none;
    width: 390px;
    height: min(844px, 100vh - 40px) !important;
    margin: 0;
    border-radius: 32px;
    box-shadow: 0 0 0 8px #15221b;
    /* A transform makes the frame, and not the window, what fixed elements fill. */
    transform: translateZ(0);
  }

  aside {
    display: block;
    width: 340px;
    max-height: min(860px, 100vh - 24px);
    overflow-y: auto;
    font:
      14px/1.4 system-ui,
      sans-serif;
    color: #15221b;
  }
}

aside details {
  margin-bottom: 10px;
  padding: 10px 14px;
  border-radius: 12px;
  background: white;
}
aside summary {
  font-weight: 600;
  cursor: pointer;
}
aside label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  margin-top: 6px;
}
aside :is(select, input:not([type='checkbox'])) {
  box-sizing: border-box;
  width: 190px;
  font: inherit;
}
aside button {
  margin: 8px 6px 0 0;
  font: inherit;
  padding: 5px 10px;
  border: 0;
  border-radius: 16px;
  background: #e6f2e9;
  cursor: pointer;
}
aside input {
  accent-color: #17663f;
}
aside :is(ol, ul) {
  max-height: 220px;
  margin: 6px 0 0;
  padding-left: 24px;
  overflow-y: auto;
  overflow-wrap: anywhere;
}

/* On a phone, an input of several lines grows with its text. */
textarea {
  field-sizing: content;
}
