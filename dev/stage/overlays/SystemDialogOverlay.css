.system-dialog {
  background: var(--surface);
  border-radius: 14px;
  overflow-wrap: anywhere;
  text-align: center;
  width: 270px;

  h2 {
    font-size: 16px;
    margin: 20px 16px 0;
  }

  p {
    font-size: 13px;
    margin: 4px 16px 0;
  }

  footer {
    border-top: 1px solid var(--border);
    display: flex;
    margin-top: 20px;
  }

  button {
    background: none;
    border: 0;
    color: var(--link);
    cursor: pointer;
    flex: 1;
    font: inherit;
    height: 44px;
  }

  button + button {
    border-left: 1px solid var(--border);
  }
}
