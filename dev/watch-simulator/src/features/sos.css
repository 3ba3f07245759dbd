.sos-button,
.sos-badge {
  background: #cf2419;
  color: #fff;
}

.sos-badge {
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  border-radius: 50%;
  box-shadow: 0 0 0 9px #cf241955;
}

/* `sosFeature` is late in `FACE_FEATURES` for its overlay, which would put this card below the viewport. */
.sos-controls {
  order: -1;
}
