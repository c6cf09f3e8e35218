:root {
  color-scheme: light dark;
  accent-color: #ffb340;
}
body {
  margin: 0;
  background: light-dark(#ebe9e6, #050505);
  color: light-dark(#111, #fff);
  font:
    14px / 1.4 system-ui,
    sans-serif;
}
#root {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 16px;
}

.phone {
  flex: none;
  border: 10px solid #2b2b2d;
  border-radius: 52px;
  box-shadow: 0 20px 60px rgb(0 0 0 / 35%);
}
.phone[height="568"] {
  border-block-width: 56px;
  border-radius: 44px;
}

.panel {
  display: grid;
  gap: 12px;
  width: 340px;
}
.panel h1 {
  margin: 8px 0 0;
  font:
    28px Georgia,
    serif;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 14px;
  border-radius: 14px;
  background: light-dark(#fff, #1e1e1e);
}
.panel h2 {
  margin: 0;
  font-size: 13px;
  font-weight: 600;
}
.panel p {
  margin: 0;
  color: light-dark(#555, #b0b0b0);
  overflow-wrap: anywhere;
}
.panel output {
  font:
    600 30px ui-monospace,
    monospace;
  letter-spacing: 4px;
  user-select: all;
}
.panel :is(button, select) {
  min-height: 32px;
  padding: 0 10px;
  border: 0;
  border-radius: 8px;
  background: light-dark(#e4e2df, #333);
  color: inherit;
  font: inherit;
  cursor: pointer;
}
.panel button:disabled {
  cursor: progress;
  opacity: 0.6;
}
.panel select {
  width: 190px;
}
.panel summary {
  cursor: pointer;
}
.panel .photo-grid {
  max-height: 280px;
  margin-top: 8px;
}
.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 28px;
}
.panel .row button {
  flex: auto;
}
