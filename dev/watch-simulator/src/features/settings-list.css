.settings-list {
  display: grid;
  gap: 6px;
  padding: 0 0 16px;
  list-style: none;

  li {
    padding: 8px 14px;
    border-radius: 16px;
    background: var(--surface-muted);
  }

  .row {
    justify-content: space-between;
  }
}
