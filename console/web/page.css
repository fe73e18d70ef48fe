@import './base.css';

body {
  display: flex;
  flex-direction: column;
  height: 100dvh;
  margin: 0;
  -webkit-font-smoothing: antialiased;
}

#console {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* Text fields draw a ring of their own, and a pane takes the focus only to be read out. */
:where(:not(input, textarea)):focus-visible {
  outline: 2px solid var(--focus);
  outline-offset: 2px;
}

/* What scrolls would clip a ring drawn outside it. */
[role='group']:focus-visible,
div:not([role]):focus-visible {
  outline-offset: -2px;
}

[tabindex='-1']:focus-visible {
  outline: none;
}
