body {
  height: 100dvh;
  margin: 0;
  font:
    14px/20px Figtree-Regular,
    sans-serif;
  color: #111827;
  background: #f5f7ff;
  -webkit-font-smoothing: antialiased;
}

#phone {
  display: flex;
  height: 100%;
  overflow: clip;
}

#panel {
  display: none;
}

.date-picker {
  display: flex;
  gap: 8px;

  & input {
    flex: 1;
  }

  & > * {
    min-height: 44px;
  }
}

/* With room to spare, the app sits in a phone and the sandbox beside it. */
@media (min-width: 820px) {
  body {
    display: grid;
    grid-template: 'phone panel' min(844px, 100dvh - 48px) / 390px minmax(
        340px,
        420px
      );
    place-content: center;
    column-gap: 48px;
    background: #e8ecf7;
  }

  /* Modals are added to the body: they take the phone's place too. */
  #phone,
  body > div:has([aria-modal]) {
    grid-area: phone;
    border-radius: 44px;
    contain: paint;
  }

  #phone {
    box-shadow:
      0 0 0 10px #0b1120,
      0 24px 60px rgb(15 23 42 / 30%);

    &::after {
      content: '';
      position: absolute;
      inset: 10px 0 auto;
      width: 108px;
      height: 28px;
      margin: auto;
      border-radius: 14px;
      background: #0b1120;
    }
  }

  /* A desktop has no notch, so whatever measures the safe area gets the frame's. */
  [style*='safe-area-inset'] {
    --around: max(24px, (100dvh - 844px) / 2);
    padding: calc(var(--around) + 44px) 0 calc(var(--around) + 16px) !important;
  }

  #panel {
    display: block;
    grid-area: panel;
    overflow-y: auto;
  }
}
