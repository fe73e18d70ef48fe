#panel {
  --chevron: url('data:image/svg+xml,<svg xmlns="http://www.w3.org/2000/svg" width="16" height="16"><path d="m4 6 4 4 4-4" fill="none" stroke="%235b6472" stroke-width="1.5" stroke-linecap="round"/></svg>');
  scrollbar-width: thin;

  & h2 {
    margin: 0;
    font: 20px/28px Figtree-Bold;
  }

  & header {
    display: flex;
    justify-content: space-between;
    align-items: center;
  }

  & a {
    font-family: Figtree-SemiBold;
    color: #1e5bac;
  }

  & output {
    position: sticky;
    top: 0;
    display: block;
    padding: 4px 0 12px;
    color: #374151;
    background: #e8ecf7;

    &.failed {
      color: #b91c1c;
    }
  }

  & details {
    margin-bottom: 8px;
    border-radius: 16px;
    background: #fff;
  }

  & summary {
    display: flex;
    align-items: center;
    gap: 12px;
    padding: 10px 16px;
    border-radius: 16px;
    font: 15px/20px Figtree-SemiBold;
    cursor: pointer;

    & svg {
      padding: 6px;
      border-radius: 8px;
      color: #1e5bac;
      background: #eff6ff;
    }

    &::after {
      content: var(--chevron);
      height: 16px;
      margin-left: auto;
      line-height: 0;
    }
  }

  & [open] summary::after {
    rotate: 180deg;
  }

  & label select {
    padding-right: 30px;
    background: var(--chevron) no-repeat right 10px center;
    text-overflow: ellipsis;
    appearance: none;
  }

  & form {
    display: grid;
    grid-template-columns: 1fr 1fr;
    align-items: end;
    gap: 8px;
    padding: 0 16px 16px;
  }

  & label {
    display: grid;
    gap: 2px;
    font-size: 12px;
    color: #5b6472;
  }

  & p,
  & .wide {
    grid-column: 1 / -1;
    margin: 0;
  }

  & small {
    display: block;
    color: #5b6472;
  }
}

:is(#panel, .date-picker) {
  & :is(input, select, button) {
    box-sizing: border-box;
    min-width: 0;
    height: 36px;
    padding: 0 10px;
    border: 1px solid #cbd3e1;
    border-radius: 10px;
    font: 14px Figtree-Regular;
    color: #111827;
    background: #fff;
  }

  & button {
    border: 0;
    font-family: Figtree-SemiBold;
    color: #1e5bac;
    background: #dbeafe;
    cursor: pointer;

    &:hover {
      background: #bfdbfe;
    }

    &.primary {
      color: #fff;
      background: #1e5bac;
    }

    &:disabled {
      opacity: 0.45;
      cursor: default;
    }
  }
}
