#sandbox {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  min-height: 28px;
  padding: 6px 16px;
  font:
    13px/18px Figtree-Medium,
    sans-serif;
  color: #fff;
  background: #0b1120;
  --focus: #fff;

  & button {
    min-height: 28px;
    padding: 0 12px;
    border: 0;
    border-radius: 8px;
    font: inherit;
    color: inherit;
    background: #334155;
    cursor: pointer;
  }

  & label {
    display: flex;
    gap: 4px;
    margin-left: auto;
  }
}
