.mailbox-list {
  background: var(--ground);
  border-radius: 20px;
  max-height: 320px;
  overflow-y: auto;
  padding: 8px;
  scrollbar-width: thin;

  > p {
    margin: 28px 24px;
    text-align: center;
  }
  ol {
    display: grid;
    gap: 6px;
    list-style: none;
    padding: 0;
  }
  li {
    --status: var(--muted);
    background: var(--surface);
    border-radius: 14px;
    display: grid;
    gap: 2px;
    overflow-wrap: anywhere;
    padding: 10px 12px;
  }
  [data-kind='received'] {
    --status: var(--link);
  }
  [data-kind='bounced'] {
    --status: var(--danger);
  }
  .button {
    justify-self: start;
    margin-top: 6px;
    padding: 5px 14px;
  }
}

.mailbox-party {
  align-items: center;
  display: flex;
  gap: 8px;
  justify-content: space-between;
}

.mailbox-status {
  background: color-mix(in srgb, var(--status) 8%, transparent);
  border-radius: 10px;
  color: var(--status);
  flex: none;
  font: 11px/20px BricolageGrotesque-Medium;
  padding-inline: 8px;
}

.mailbox-subject {
  font-family: BricolageGrotesque-SemiBold;
}

.mailbox-text {
  white-space: pre-wrap;
}

.mailbox-draft {
  border: 1px solid var(--border);
  border-radius: 20px;
  display: grid;
  padding-inline: 16px;

  &:focus-within {
    border-color: var(--link);
  }
  label {
    align-items: center;
    border-bottom: 1px solid var(--border);
    display: grid;
    grid-template-columns: 60px minmax(0, 1fr);
  }
  label:focus-within span {
    color: var(--link);
  }
  ::placeholder {
    color: var(--muted);
  }
  input,
  textarea {
    background: none;
    border: 0;
    color: inherit;
    font: inherit;
    outline: 0;
    padding: 10px 0;
    resize: none;
  }
}

.mailbox-actions {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  justify-content: space-between;
}
