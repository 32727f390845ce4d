.notification-tray {
  font:
    14px/20px system-ui,
    sans-serif;
  inset: 0 8px auto;
  pointer-events: none;
  position: fixed;
  z-index: 20000;

  > * {
    cursor: pointer;
    pointer-events: auto;
  }

  summary {
    background: var(--text);
    border-radius: 0 0 8px 8px;
    color: var(--surface);
    font-size: 11px;
    line-height: 16px;
    margin: 0 auto 24px;
    padding: 0 10px;
    width: fit-content;
  }

  button {
    background: var(--surface);
    border: 1px solid var(--border);
    border-radius: 18px;
    box-shadow: 0 4px 16px #0003;
    color: var(--text);
    font: inherit;
    margin-top: 6px;
    overflow-wrap: anywhere;
    padding: 12px 16px;
    text-align: start;
    width: 100%;
  }

  strong {
    display: block;
  }
}
