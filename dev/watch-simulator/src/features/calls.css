.overlay.ongoing-call {
  position: relative;
  justify-content: space-between;
  margin-top: 6px;
  padding: 0 0 16px;

  header,
  footer {
    position: relative;
    display: flex;
    justify-content: center;
  }

  header {
    justify-content: space-between;
    padding: 8px 18px 24px;
    background: linear-gradient(#151a2d, transparent);
  }

  .self-view {
    position: relative;
    flex: none;
    width: 56px;
    height: 68px;
    overflow: hidden;
    border-radius: 14px;
  }
}
