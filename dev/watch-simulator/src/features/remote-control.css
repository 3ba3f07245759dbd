.ringing-bell {
  color: #f5b014;
  transform-origin: top center;
}

.remote-photo {
  width: 176px;
  border-radius: 28px;
}

.display:has(.powered-off) {
  background: #000;

  .status-bar {
    visibility: hidden;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .ringing-bell {
    animation: swing-bell 250ms ease-in-out infinite alternate;
  }

  .remote-photo {
    animation: flash-photo 500ms ease-out;
  }
}

@keyframes swing-bell {
  from {
    rotate: -14deg;
  }

  to {
    rotate: 14deg;
  }
}

@keyframes flash-photo {
  from {
    filter: brightness(4);
  }
}
