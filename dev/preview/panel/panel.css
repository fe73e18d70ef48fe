#panel {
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
    padding: 12px 16px;
    font: 15px/20px Figtree-SemiBold;
    cursor: pointer;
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

    &:disabled {
      opacity: 0.45;
      cursor: default;
    }
  }
}
