.progress-ring {
  display: grid;
  width: 136px;
  place-items: center;
  font-size: 26px;
  font-weight: 700;

  > * {
    display: grid;
    grid-area: 1 / 1;
    justify-items: center;
  }

  > svg {
    rotate: -90deg;
    fill: none;
    stroke-width: 9;
    stroke-linecap: round;
  }
}
