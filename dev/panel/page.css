:root {
  color-scheme: light dark;
  --background: light-dark(#dfe7ec, #070f24);
  --surface: light-dark(#ffffff, #121e3a);
  --field: light-dark(#f2f6f8, #1b2a4b);
  --text: light-dark(#0e1b2c, #eef3f8);
  --text-muted: light-dark(#566573, #9fb0c3);
  --accent: light-dark(#027885, #4fd8e0);
  --error: light-dark(#c62828, #ff8a8a);
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  font: 13px/1.4 Figtree, sans-serif;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: #071234;
}

#panel {
  width: 620px;
  max-width: calc(100vw - 48px);
  max-height: calc(100dvh - 32px);
  padding: 20px 24px;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
  box-shadow: 0 4px 24px #07123429;
}

#panel::backdrop {
  background: #00000099;
}

/* A tap inside the frame would not close the panel. */
body:has(:popover-open) iframe {
  pointer-events: none;
}

#panel-toggle {
  position: fixed;
  top: 62%;
  left: 0;
  padding: 8px 0;
  border: 0;
  border-radius: 0 6px 6px 0;
  background: #071234b3;
  color: #ffffff;
  font: 600 10px/12px Figtree;
  writing-mode: vertical-rl;
  cursor: pointer;
}

#system-notice {
  position: fixed;
  top: 16px;
  max-width: min(420px, 90vw);
  padding: 10px 16px;
  border-radius: 12px;
  background: var(--text);
  color: var(--surface);
  overflow-wrap: anywhere;
  white-space: pre-line;
  visibility: hidden;
}

@media (min-width: 800px) {
  iframe {
    flex: none;
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border-radius: 28px;
    box-shadow: 0 0 0 9px #10151f, 0 0 0 10px #4a5568, 0 16px 48px #07123466;
  }

  #panel {
    position: static;
    display: block;
    max-width: calc(100vw - 480px);
    margin: 0;
  }

  #panel-toggle {
    display: none;
  }
}
