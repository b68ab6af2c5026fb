@media (width >= 760px) {
  html {
    display: grid;
    place-items: center;
    overflow: hidden;
    color-scheme: light dark;
    background: light-dark(#d9dee7, #2e3748);
  }

  /* The body is the phone's screen. Its transform also confines the app's fixed-position sheets. */
  html body {
    width: 390px;
    height: min(844px, 100vh - 20px);
    transform: translateX(-150px);
    border-radius: 44px;
    background: Canvas;
    box-shadow:
      0 0 0 7px #05070b,
      0 24px 60px rgb(16 20 28 / 35%);
  }

  /* The home indicator. */
  html body::before {
    content: '';
    position: fixed;
    z-index: 10000;
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: CanvasText;
  }

  /* The camera cutout. */
  html body::after {
    content: '';
    position: fixed;
    z-index: 10000;
    top: 9px;
    left: calc(50% - 55px);
    width: 110px;
    height: 28px;
    border-radius: 14px;
    background: #05070b;
  }
}

.device-panel {
  inset: 0 auto 0 calc(50% + 90px);
  box-sizing: border-box;
  width: 270px;
  max-height: 100vh;
  padding: 4px 20px 20px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#ffffff, #10141c);
  font:
    14px/20px Inter_400Regular,
    sans-serif;
  accent-color: #1f55e6;
}

.device-panel h2,
.device-panel p {
  margin: 0;
  color: light-dark(#5b6578, #9ba6ba);
  font: inherit;
  font-size: 13px;
}

.device-panel h2 {
  margin: 16px 0 4px;
}

.device-panel output {
  font:
    32px/40px Inter_700Bold,
    sans-serif;
  letter-spacing: 4px;
  user-select: all;
}

.device-panel label {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
  cursor: pointer;
}

.device-panel input {
  margin: 0;
}

.linking-output samp {
  display: block;
  max-height: 80px;
  overflow-y: auto;
  font: inherit;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.linking-output a {
  color: light-dark(#1f55e6, #8fb0ff);
}
