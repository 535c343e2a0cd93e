html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
}

* {
  scrollbar-width: none;
}

#system {
  font:
    16px/1.4 system-ui,
    sans-serif;
}

#system button {
  padding: 12px 20px;
  border: 0;
  border-radius: 24px;
  background: #f1f1f3;
  color: #111;
  font: inherit;
  cursor: pointer;
}

.external-app,
.web-page {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 16px;
  padding: 24px;
  font:
    16px/1.4 system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

.external-app {
  position: fixed;
  inset: 0;
  z-index: 20000;
  background: #232326;
  color: #fff;
}

.external-app p {
  max-height: 50%;
  margin: 0;
  overflow: auto;
  font-size: 20px;
  white-space: pre-wrap;
}

.web-page {
  flex: 1;
  background: #e9e9ec;
  color: #111;
}
