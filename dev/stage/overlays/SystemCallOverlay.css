.system-call {
  background: linear-gradient(#3c4350, #14171c);
  color: #fff;
  display: flex;
  flex-direction: column;
  font:
    16px/24px system-ui,
    sans-serif;
  inset: 0;
  padding: 96px 32px 80px;
  position: fixed;
  text-align: center;
  z-index: 20000;

  h2 {
    font-size: 28px;
    font-weight: 500;
    margin: 0 0 auto;
  }

  div {
    display: flex;
    justify-content: space-around;
  }

  button {
    background: #fff3;
    border: 0;
    border-radius: 50%;
    color: inherit;
    cursor: pointer;
    font: inherit;
    height: 80px;
    width: 80px;
  }

  button[aria-pressed='true'] {
    background: #fff;
    color: #000;
  }

  .system-call-accept {
    background: #1b7f4b;
  }

  .system-call-end {
    background: #d11a2a;
  }
}
