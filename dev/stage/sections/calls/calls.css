.carrier-call {
  align-items: center;
  background: radial-gradient(circle at 50% -20%, #41288f, #17151f 70%);
  border-radius: 20px;
  color: #c9c6d6;
  display: flex;
  flex-direction: column;
  font-variant-numeric: tabular-nums;
  gap: 4px;
  overflow-wrap: anywhere;
  padding: 20px 16px 16px;

  strong {
    color: #fff;
    font: 20px/28px BricolageGrotesque-SemiBold;
  }
}

.carrier-level {
  background: rgb(255 255 255 / 14%);
  border-radius: 3px;
  margin-block: 8px 4px;
  overflow: hidden;
  width: 70%;

  div {
    background: #5ad694;
    height: 6px;
    transform-origin: left;
    transition: scale 0.4s;
  }
}

.carrier-controls {
  display: flex;
  gap: 8px;
  margin-top: 12px;
  width: 100%;

  .button {
    background: #373443;
    border-color: transparent;
    color: #fff;
    flex: 1;
  }
  .hang-up {
    background: #d11a2a;
  }
  .answer {
    background: #1b7f4b;
  }
}

.carrier-form {
  display: grid;
  gap: 8px;
  grid-template-columns: 1fr 1fr;

  > :not(label) {
    grid-column: 1 / -1;
  }
  span {
    font-size: 12px;
    padding-left: 4px;
  }
  input {
    padding-inline: 12px;
    width: 100%;
  }
}

.carrier-recents {
  list-style: none;
  margin: 0;
  padding: 0;

  li {
    border-top: 1px solid var(--border);
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    justify-content: space-between;
    padding-block: 8px;
  }
  audio {
    height: 32px;
    width: 100%;
  }
}
