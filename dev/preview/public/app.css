:root {
  color-scheme: light dark;
  /* NativeWind throws if this arrives after its runtime, as it does from Metro's style sheet. */
  --css-interop-darkMode: media;
}
html,
body,
#root {
  height: 100%;
  margin: 0;
}
body {
  overflow: hidden;
  background: light-dark(#fff, #111);
}
#root {
  display: flex;
}
/* A phone shows no scroll bars, and no focus ring around a text field. */
* {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}
/* On a phone, a multi-line field grows with its text. */
textarea {
  field-sizing: content;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 1000;
  pointer-events: none;
  color: light-dark(#111, #fff);
}
.status-bar {
  inset: 0 0 auto;
  font:
    600 12px / 20px system-ui,
    sans-serif;
  text-align: center;
}
.status-bar::before {
  content: "9:41";
}

/* The same threshold as in PhoneScreen.tsx. */
@media (min-height: 780px) {
  .status-bar {
    padding-left: 44px;
    font-size: 15px;
    line-height: 50px;
    text-align: left;
  }
  .status-bar::after {
    content: "";
    position: absolute;
    top: 10px;
    left: calc(50% - 56px);
    width: 112px;
    height: 31px;
    border-radius: 16px;
    background: #000;
  }
  .home-indicator {
    bottom: 8px;
    left: calc(50% - 67px);
    width: 134px;
    height: 5px;
    border-radius: 3px;
    background: currentcolor;
  }
}

.system {
  color: light-dark(#000, #fff);
  font:
    17px system-ui,
    sans-serif;
}
.system h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
}
.system button {
  min-height: 44px;
  border: 0;
  background: none;
  color: light-dark(#0066d6, #4da2ff);
  font: inherit;
  cursor: pointer;
}
.system-backdrop {
  position: fixed;
  inset: 0;
  z-index: 999;
  display: flex;
  background: rgb(0 0 0 / 45%);
}

.system-alert {
  width: 270px;
  margin: auto;
  border-radius: 14px;
  background: light-dark(#f2f2f2, #2a2a2c);
  text-align: center;
}
.system-alert h2 {
  padding: 20px 16px 4px;
}
.system-alert p {
  margin: 0;
  padding: 0 16px 18px;
  font-size: 13px;
}
.system-alert button {
  width: 100%;
  border-top: 1px solid rgb(128 128 128 / 30%);
}

.system-sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  box-sizing: border-box;
  width: 100%;
  max-height: 90%;
  margin-top: auto;
  padding: 8px 16px 34px;
  border-radius: 14px 14px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
}
.system-sheet header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.system-files {
  display: flex;
  gap: 8px;
  overflow-x: auto;
}
.system-files figure {
  flex: none;
  margin: 0;
  font-size: 13px;
  text-align: center;
}
.system-files :is(img, video) {
  display: block;
  height: 200px;
  margin-bottom: 4px;
  border-radius: 10px;
}
.system-clipboard {
  display: grid;
  gap: 4px;
  font-size: 13px;
}
.system-clipboard textarea {
  padding: 10px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#fff, #2c2c2e);
  font:
    15px system-ui,
    sans-serif;
  resize: none;
}
.system .system-action {
  border-radius: 12px;
  background: #0066d6;
  color: #fff;
  font-weight: 600;
}

.system .system-banner {
  position: fixed;
  inset: 50px 8px auto;
  z-index: 1001;
  width: calc(100% - 16px);
  padding: 12px 16px;
  border-radius: 20px;
  background: light-dark(#f2f2f2, #3a3a3c);
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  color: inherit;
  font-size: 15px;
  text-align: left;
  overflow-wrap: anywhere;
}
.system-banner strong {
  display: block;
}

/* A browser scrolls a clipping view to reveal a focused pin. A phone never does. */
[data-testid="map"] .overflow-hidden {
  overflow: clip;
}
