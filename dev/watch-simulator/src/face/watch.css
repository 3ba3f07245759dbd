.watch-panel {
  container-type: inline-size;
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 16px 32px;
}

.watch-controls {
  display: grid;
  flex: 1 1 280px;
  gap: 12px;
  max-width: 440px;
}

/* ::before is the strap, and ::after is the crown. */
.watch {
  position: relative;
  isolation: isolate;
  padding: 56px 0;

  /* From this width, the controls are beside the watch. */
  @container (width >= 592px) {
    position: sticky;
    top: 20px;
  }

  &::before,
  &::after {
    content: '';
    position: absolute;
    z-index: -1;
  }

  &::before {
    inset: 0 60px;
    border-radius: 44px;
    background: #ff8a6b;
  }

  &::after {
    inset: 160px -13px auto auto;
    width: 26px;
    height: 60px;
    border-radius: 9px;
    background: #c8402b;
  }
}

.display {
  display: grid;
  grid-template: auto minmax(0, 1fr) / minmax(0, 1fr);
  width: 280px;
  height: 328px;
  overflow: hidden;
  border: 11px solid #fff;
  border-radius: 72px;
  background: #151a2d;
  box-shadow: 0 16px 40px #3450dc40;
  color: var(--text);
  color-scheme: dark;
  overflow-wrap: anywhere;
}

.status-bar {
  display: flex;
  gap: 8px;
  padding: 18px 34px 0;
  font-size: 12px;
  font-weight: 700;

  > :first-child {
    margin-right: auto;
  }

  .row {
    gap: 4px;
  }
}

.screen,
.overlay {
  display: flex;
  flex-direction: column;
  grid-area: 2 / 1;
  gap: 8px;
  padding: 8px 18px 16px;

  &:has(~ .overlay) {
    visibility: hidden;
  }
}

.screen-content {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: none;
}

.centered {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: space-evenly;
  gap: 8px;
  text-align: center;
}

.clock {
  font-size: 60px;
  font-weight: 700;
  line-height: 1.1;
  letter-spacing: -2px;
}

.prompt {
  font-size: 24px;
  line-height: 1.25;
}

.menu button {
  flex-direction: column;
  padding: 14px 4px;
  border-radius: 20px;
}

.back-button {
  width: 36px;
  min-height: 36px;
  padding: 0;
  border-radius: 50%;
}

.round-button {
  width: 68px;
  height: 68px;
  margin: 0 6px;
  border-radius: 50%;

  &.accept {
    background: #17a673;
  }

  &.hang-up {
    background: #e5362b;
  }
}
