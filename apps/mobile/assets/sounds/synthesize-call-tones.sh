#!/usr/bin/env bash
# Writes the ringback tone and the iPhone's ringtone. It requires SoX with MP3 support.
set -euo pipefail
cd "$(dirname "$0")"

sox --null --rate 22050 --channels 1 incallmanager_ringback.mp3 synth 1 sine 425 fade 0.02 1 0.02 gain -12 pad 0 3
sox --null --rate 22050 --channels 1 incallmanager_ringtone.mp3 \
  synth 0.9 pluck E5 pluck G#5 pluck B5 pluck E6 fade 0 0.9 0.4 delay 0 0.14 0.28 0.42 remix - norm -2 repeat 1 pad 0 1
