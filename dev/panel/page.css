:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #121e3a);
  --text: light-dark(#0e1b2c, #eef3f8);
  --accent: light-dark(#027885, #4fd8e0);
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#dfe7ec, #070f24);
  font: 13px/1.4 Figtree, sans-serif;
}

iframe {
  width: 100%;
  height: 100%;
  border: 0;
  background: #071234;
}

#panel {
  width: min(330px, 100vw - 72px);
  max-height: calc(100dvh - 56px);
  padding: 12px;
  border: 0;
  border-radius: 18px;
  background: var(--surface);
  color: var(--text);
  box-shadow: 0 4px 24px #07123429;
}

#panel p {
  margin: 8px 4px 0;
}

#panel .lil-gui {
  --width: 100%;
  --background-color: var(--surface);
  --title-background-color: var(--surface);
  --title-text-color: var(--accent);
  --text-color: var(--text);
  --number-color: var(--accent);
  --string-color: var(--accent);
  --widget-color: light-dark(#edf2f5, #1b2a4b);
  --hover-color: light-dark(#dfe7ec, #243352);
  --focus-color: var(--hover-color);
  --font-family: Figtree, sans-serif;
  --font-size: 13px;
  --input-font-size: 13px;
  --widget-height: 22px;
  --widget-border-radius: 6px;
}

.lil-display {
  flex: 1;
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
    margin: 0;
  }

  #panel-toggle {
    display: none;
  }
}
