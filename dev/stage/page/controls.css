.card {
  background: var(--surface);
  border-radius: 20px;
  box-shadow: 0 2px 8px rgb(0 0 0 / 6%);
  padding: 12px 20px 16px;
}

.card-title {
  font: 16px/28px BricolageGrotesque-SemiBold;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.muted {
  color: var(--muted);
}

[role='alert'] {
  color: var(--danger);
}

summary {
  cursor: pointer;
  padding-block: 8px;
}

.button,
.field {
  background: var(--surface);
  border: 1px solid var(--border);
  border-radius: 20px;
  color: inherit;
  font: inherit;
  padding: 9px 16px;
}

.button {
  cursor: pointer;
  font-family: BricolageGrotesque-Medium;

  &.primary {
    background: linear-gradient(90deg, #9d3fdb, var(--brand)) border-box;
    border-color: transparent;
    color: #fff;
  }

  &:active,
  &:disabled {
    opacity: 0.6;
  }
}

.switch-row,
.info-list div {
  align-items: center;
  display: flex;
  gap: 12px;
  justify-content: space-between;
  padding-block: 3px;
}

.segments {
  background: var(--ground);
  border-radius: 17px;
  display: flex;
  padding: 3px;

  label {
    border-radius: 14px;
    color: var(--muted);
    padding: 4px 12px;
    position: relative;
  }

  label:has(:checked) {
    background: var(--brand);
    color: #fff;
  }

  label:has(:focus-visible) {
    outline: 2px solid var(--text);
  }

  input {
    cursor: pointer;
    height: 100%;
    inset: 0;
    opacity: 0;
    position: absolute;
    width: 100%;
  }
}
