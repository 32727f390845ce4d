/* A page cannot set env(safe-area-inset-*), so elements padded by it get the bars' sizes. */
body:has(.system-bars) > [style*='safe-area-inset-top'] {
  padding-block: 50px 28px !important;
}

.system-bars {
  /* Each shape is black over a light screen and white over a dark one. */
  div {
    backdrop-filter: grayscale(1) contrast(50) invert(1);
    height: 13px;
    pointer-events: none;
    position: fixed;
    top: 20px;
    z-index: 30000;
  }

  .clock {
    left: 48px;
    mask: url('./clock.svg');
    width: 30px;
  }

  .signal {
    mask: url('./signal.svg');
    right: 66px;
    width: 19px;
  }

  .offline {
    opacity: 0.25;
  }

  .battery {
    mask: url('./battery.svg');
    right: 30px;
    width: 28px;
  }

  .home-indicator {
    border-radius: 3px;
    height: 5px;
    inset: auto calc(50% - 67px) 8px;
  }
}
