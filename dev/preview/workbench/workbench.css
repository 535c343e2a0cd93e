body {
  margin: 0;
  background: #dad6ce;
  color: #181c22;
  font:
    14px/1.45 PublicSans-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  padding: 16px;
}

iframe {
  width: min(390px, 100vw - 52px);
  height: min(844px, 100vh - 52px);
  border: 10px solid #181c22;
  border-radius: 36px;
  background: #16335b;
}

aside {
  width: 360px;
  max-height: calc(100vh - 32px);
  overflow: auto;
}

section {
  margin-top: 12px;
  padding: 16px;
  border-radius: 16px;
  background: #fff;
}

h1,
h2,
strong,
button {
  font-family: PublicSans-Bold, sans-serif;
  font-weight: normal;
}

h1 {
  margin: 8px 0;
  font-size: 22px;
}

h2 {
  margin: 0 0 4px;
  font-size: 16px;
}

p {
  margin: 4px 0;
  color: #555b66;
}

label,
.login {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 4px 0;
}

.login span {
  flex: 1;
  overflow-wrap: anywhere;
}

.login strong {
  display: block;
  text-transform: capitalize;
}

button {
  padding: 8px 12px;
  border: 0;
  border-radius: 16px;
  background: #dce6f5;
  color: #16335b;
  cursor: pointer;
}

details {
  padding: 8px 0;
  border-top: 1px solid #e4dfd5;
  overflow-wrap: anywhere;
}

pre {
  font: inherit;
  white-space: pre-wrap;
}
