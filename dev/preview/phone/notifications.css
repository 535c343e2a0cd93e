/* The shade takes its own space above the app, so it never hides a control. */
body {
  display: flex;
  flex-direction: column-reverse;
}

.notification-shade {
  display: grid;
  gap: 6px;
  max-height: 30vh;
  padding: 6px;
  overflow: auto;
  background: #232326;
  color: #111;
  font-size: 14px;
}

#system:has(.external-app) .notification-shade {
  position: relative;
  z-index: 20001;
}

.notification,
.permission-prompt {
  display: flex;
  align-items: center;
  border-radius: 16px;
  background: #f1f1f3;
}

#system .notification button:first-child {
  display: grid;
  flex: 1;
  padding: 10px 0 10px 16px;
  text-align: left;
  overflow-wrap: anywhere;
}

.permission-prompt {
  flex-wrap: wrap;
  justify-content: center;
}

.permission-prompt strong {
  width: 100%;
  padding-top: 12px;
  text-align: center;
}
