@import '../tokens.css';

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background:
    radial-gradient(900px 600px at 0 0, rgb(99 56 232 / 26%), transparent)
      no-repeat,
    var(--ground);
  color: var(--text);
  font:
    14px/20px BricolageGrotesque-Regular,
    sans-serif;
}

h1,
h2 {
  font: 22px/32px BricolageGrotesque-SemiBold;
}

.stage {
  align-items: start;
  display: grid;
  gap: 16px 32px;
  grid-template-columns: min-content min-content minmax(300px, 420px);
  justify-content: safe center;
  padding: 16px 24px 48px;
}

.stage-header {
  align-items: center;
  display: flex;
  gap: 12px;
  grid-column: 1 / -1;

  img {
    border-radius: 9px;
  }
}

.phone-column,
.outside-panel {
  display: grid;
  gap: 16px;
}

.outside-panel {
  grid-template-columns: minmax(0, 1fr);
}

.phone-frame {
  background: #0b0a0f;
  border-radius: 58px;
  box-shadow:
    inset 0 0 0 2px #4a4757,
    0 20px 40px -16px rgb(23 21 31 / 45%);
  padding: 11px;
  position: relative;

  iframe {
    background: var(--ground);
    border: 0;
    border-radius: 47px;
    display: block;
    height: clamp(667px, 100vh - 104px, 812px);
    width: 375px;
  }

  &::after {
    background: #0b0a0f;
    border-radius: 16px;
    content: '';
    height: 30px;
    inset: 22px calc(50% - 52px) auto;
    position: absolute;
  }
}

@media (width < 1210px) {
  .stage {
    grid-template-columns: min-content min-content;
  }

  .outside-panel {
    grid-column: 1 / -1;
  }
}
