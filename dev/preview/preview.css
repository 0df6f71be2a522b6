@import '@fontsource/roboto/400.css';
@import '@fontsource/roboto/500.css';

@font-face {
  font-family: MaterialIcons-Regular;
  src: url('@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf');
}

body {
  margin: 0;
  overflow: hidden;
  background: #d5dbe3;
  font-family: Roboto, sans-serif;
}

#phone,
#simulator {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
}

#phone {
  overflow: clip;
}

#simulator {
  pointer-events: none;
}

#fileChooser {
  box-sizing: border-box;
  width: min(358px, 100vw - 32px);
  padding: 20px;
  border: 0;
  border-radius: 16px;
  color: #13202b;

  &::backdrop {
    background: rgb(19 32 43 / 55%);
  }

  h2 {
    margin: 0 0 8px;
    font-size: 20px;
    font-weight: 500;
  }

  button {
    display: block;
    width: 100%;
    min-height: 52px;
    padding: 8px 0;
    border: 0;
    border-top: 1px solid #dde3e9;
    background: none;
    color: #0b5fc1;
    font: inherit;
    font-weight: 500;
    text-align: left;
    cursor: pointer;
  }

  small {
    display: block;
    color: #55636f;
    font-size: 14px;
    font-weight: 400;
  }
}

/* Keep this breakpoint equal to MIN_WIDE_WIDTH in PreviewSimulator.jsx. */
@media (width >= 860px) {
  :root {
    --frame-height: min(844px, 100vh - 48px);
    --frame-top: calc((100vh - var(--frame-height)) / 2);
    --phone-left: max(24px, 50vw - 480px);
  }

  /* react-native-web appends each Modal to the body, in a div without an id. */
  #phone,
  body > div:not([id], :empty) {
    position: fixed;
    inset: var(--frame-top) auto auto var(--phone-left);
    width: 390px;
    height: var(--frame-height);
    overflow: clip;
    border-radius: 28px;
    contain: paint;
  }

  #phone {
    box-shadow:
      0 0 0 8px #13202b,
      0 16px 48px rgb(19 32 43 / 35%);
  }

  #simulator {
    inset: var(--frame-top) var(--phone-left) var(--frame-top)
      calc(var(--phone-left) + 430px);
    overflow: clip;
    border-radius: 16px;
    pointer-events: auto;
  }

  #fileChooser {
    margin-left: calc(var(--phone-left) + 16px);
  }
}
