.development-page {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 24px 48px;
}

.phone {
  box-sizing: content-box;
  width: 390px;
  max-width: calc(100% - 16px);
  height: clamp(600px, 100vh - 56px, 844px);
  border: 8px solid light-dark(#151a2d, #454c69);
  border-radius: 56px;
  box-shadow: 0 16px 40px #0d101b29;

  @media (width >= 900px) {
    position: sticky;
    top: 20px;
  }
}

.tools {
  display: grid;
  flex: 1 1 360px;
  gap: 18px;
  max-width: 720px;
}

.sign-in {
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
  gap: 12px 24px;
}

.selectable {
  color: var(--text);
  user-select: all;
}

.latest-codes {
  display: grid;
  align-content: center;
  min-height: 82px;
  padding: 8px 18px;
  border-radius: 16px;
  background: var(--background);
  overflow-wrap: anywhere;
}

.sent-code strong {
  margin-right: 8px;
}

.sent-code:first-child strong {
  color: var(--primary);
  font-size: 28px;
  letter-spacing: 2px;
}

.watch-options {
  display: flex;
  padding: 4px;
  border-radius: 18px;
  background: var(--surface-muted);

  button {
    flex: 1;
    color: var(--text-muted);
  }

  button[aria-pressed='true'] {
    background: var(--surface);
    color: var(--text);
  }
}
