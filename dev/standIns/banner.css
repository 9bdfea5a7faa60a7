.system-banner {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 1000;
  display: flex;
  max-width: 420px;
  margin-inline: auto;
  border-radius: 20px;
  color-scheme: light dark;
  color: light-dark(#1b1f23, #f3f4f6);
  background: light-dark(#f7f8fa, #343a40);
  box-shadow: 0 6px 24px rgb(0 0 0 / 30%);
  font:
    15px/1.35 'Inter Variable',
    system-ui,
    sans-serif;
}

.system-banner button {
  min-width: 48px;
  padding: 12px 16px;
  border: 0;
  color: inherit;
  background: none;
  font: inherit;
  cursor: pointer;
}

.system-banner button:first-child {
  display: grid;
  flex: 1;
  text-align: start;
}
