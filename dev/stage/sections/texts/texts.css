.mobile-threads {
  display: flex;
  gap: 6px;
  overflow-x: auto;
  scrollbar-width: thin;

  .button {
    flex: none;
    padding: 6px 12px;
  }
  [aria-pressed='true'] {
    background: var(--text);
    border-color: transparent;
    color: var(--surface);
  }
}

.mobile-parties {
  display: grid;
  gap: 8px;
  grid-template-columns: 1fr 1fr;

  span {
    font-size: 12px;
    padding-left: 4px;
  }
  input {
    padding-inline: 12px;
    width: 100%;
  }
}

.mobile-thread {
  background: var(--ground);
  border-radius: 20px;
  display: flex;
  /* Keeps the scroll position at the newest message. */
  flex-direction: column-reverse;
  height: 240px;
  overflow-y: auto;
  padding: 12px;

  > p {
    margin: auto 24px;
    text-align: center;
  }
  ol {
    display: grid;
    gap: 6px;
    list-style: none;
    padding: 0;
  }
  li {
    display: grid;
    gap: 2px;
    justify-items: start;
  }
  li p {
    background: var(--surface);
    border-radius: 18px 18px 18px 6px;
    max-width: 80%;
    overflow-wrap: anywhere;
    padding: 8px 12px;
    white-space: pre-wrap;
  }
  .sent {
    justify-items: end;
  }
  .sent p {
    background: #1b7f4b;
    border-radius: 18px 18px 6px;
    color: #fff;
  }
  a {
    color: inherit;
  }
  img,
  video {
    border-radius: 14px;
    max-height: 150px;
    max-width: 70%;
  }
  small {
    font-size: 11px;
    line-height: 14px;
    padding-inline: 6px;
  }
}

.mobile-composer {
  display: grid;
  gap: 8px;
  grid-template-columns: 40px minmax(0, 1fr) auto;

  .mobile-attach {
    display: grid;
    padding: 9px;
    position: relative;

    &:has(:focus-visible) {
      outline: 2px solid var(--text);
    }
    svg {
      stroke: currentColor;
      stroke-linecap: round;
      stroke-width: 2;
    }
    input {
      height: 1px;
      opacity: 0;
      position: absolute;
      width: 1px;
    }
  }
}
