.celebration-stars {
  display: flex;
  align-items: center;
  gap: 4px;
}

.celebration-note {
  max-height: 60px;
  overflow-y: auto;
}

@media (prefers-reduced-motion: no-preference) {
  .celebration-stars > * {
    animation: star-entrance 700ms cubic-bezier(0.3, 1.8, 0.5, 1) backwards;

    &:nth-child(odd) {
      animation-delay: 250ms;
    }
  }
}

@keyframes star-entrance {
  from {
    scale: 0;
    rotate: -120deg;
  }
}
