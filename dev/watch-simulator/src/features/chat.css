.chat {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr);
  gap: 6px;
  height: 100%;
}

/* `column-reverse` keeps the scroll position at the newest message. */
.chat-messages {
  display: flex;
  flex-direction: column-reverse;
  overflow-y: auto;
  scrollbar-width: none;

  > p {
    margin: auto;
  }

  ol {
    display: grid;
    gap: 6px;
    padding: 0;
    list-style: none;
  }
}

.chat-bubble {
  display: grid;
  justify-self: start;
  max-width: 88%;
  padding: 5px 11px 7px;
  border-radius: 15px;
  background: var(--surface-muted);
  white-space: pre-wrap;

  &.own {
    justify-self: end;
    background: var(--primary);
    color: var(--on-primary);
  }

  small {
    font-size: 11px;
    opacity: 0.8;
  }

  button {
    min-height: 28px;
    padding: 0;
  }
}

.chat-composer {
  display: flex;
  gap: 5px;
  padding: 0 8px;

  form {
    display: contents;
  }

  input {
    flex: 1;
    min-width: 0;
    padding: 0 12px;
    border: 0;
    border-radius: 19px;
    background: var(--surface-muted);
    font: inherit;

    &::placeholder {
      color: var(--text-muted);
    }
  }

  button {
    min-height: 38px;
    padding: 0 10px;
    border-radius: 19px;
  }
}

.chat-unread {
  padding: 0 6px;
  border-radius: 9px;
  background: var(--primary);
  color: var(--on-primary);
}
