@import './fonts.css';

:root {
  color-scheme: light dark;
  --primary: light-dark(#007b8e, #4dd0e1);
  --on-primary: light-dark(#fff, #0e1a1c);
  --accent-text: light-dark(#006b7c, #4dd0e1);
  --card: light-dark(#fff, #162628);
  --tint: light-dark(#e8f6f8, #17474f);
  --stage: light-dark(#d5e9ec, #081113);
  --text: light-dark(#2c3e50, #f3f4f6);
  --secondary-text: light-dark(#4a5568, #b7c7c9);
  --divider: light-dark(#e2e8f0, #33484b);
  --bezel: light-dark(#12282c, #33484b);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  color: var(--text);
  font:
    14px/1.45 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    sans-serif;
}
button {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
h1 {
  font-size: 22px;
  line-height: 1.2;
}
h2 {
  margin-bottom: 6px;
  font-size: 16px;
}
h3 {
  margin: 14px 0 2px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
}
p,
small,
dt {
  color: var(--secondary-text);
}
code,
dd {
  color: var(--text);
  font: inherit;
  font-weight: 700;
  user-select: all;
}
dl {
  display: grid;
  grid-template-columns: auto auto;
  justify-content: space-between;
  gap: 6px;
  margin-top: 10px;
  padding: 12px;
  border-radius: 12px;
  background: var(--tint);
}

.page {
  display: flex;
  height: 100dvh;
}
.sidebar {
  display: flex;
  flex: 0 0 350px;
  flex-direction: column;
  gap: 16px;
  padding: 24px;
  border-right: 1px solid var(--divider);
  background: var(--card);
}
.brand {
  display: flex;
  align-items: center;
  gap: 12px;
}
.logins {
  flex: 1;
  margin: 0 -12px;
  padding: 0 12px;
  overflow-y: auto;
}
.login {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  width: calc(100% + 16px);
  margin: 0 -8px;
  padding: 6px 8px;
  border-radius: 10px;
  text-align: left;
}
.login:hover,
.login[aria-pressed='true'] {
  background: var(--tint);
}
.login strong {
  display: block;
  font-weight: 600;
}
.role {
  padding: 2px 10px;
  border: 1px solid var(--divider);
  border-radius: 999px;
  color: var(--secondary-text);
  font-size: 12px;
  font-weight: 600;
}
.role-patient {
  border-color: var(--primary);
  color: var(--accent-text);
}
.action {
  width: 100%;
  min-height: 44px;
  border-radius: 12px;
  background: var(--primary);
  color: var(--on-primary);
  font-weight: 600;
}

.stage {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: safe center;
  justify-content: center;
  gap: 16px;
  padding: 16px 24px;
  overflow-x: auto;
  background: radial-gradient(circle, var(--tint), var(--stage) 75%);
}
.toolbar {
  display: flex;
  gap: 12px;
}
.segments {
  display: flex;
  align-items: center;
  padding: 4px 4px 4px 16px;
  border-radius: 999px;
  background: var(--card);
  white-space: nowrap;
}
.segments span {
  margin-right: 8px;
  color: var(--secondary-text);
}
.segments button {
  padding: 6px 12px;
  border-radius: 999px;
  font-weight: 600;
}
.segments [aria-pressed='true'] {
  background: var(--primary);
  color: var(--on-primary);
}

.device {
  box-sizing: content-box;
  min-height: 0;
  border: 10px solid var(--bezel);
  border-radius: 30px;
  background: var(--card);
  box-shadow: 0 24px 60px #0b3a4240;
}
.device-small {
  width: 320px;
  height: 568px;
}
.device-phone {
  width: 390px;
  height: 844px;
}
.device-tablet {
  width: 1024px;
  height: 768px;
}

@media (width < 860px) {
  .sidebar,
  .toolbar {
    display: none;
  }
  .stage {
    padding: 0;
  }
  .device {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }
}
