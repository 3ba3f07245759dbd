# Publishes the gateway for SeTracker watches. To apply it, add this line to deploy/.env:
# COMPOSE_FILE=compose.yaml:compose.setracker.yaml
services:
  server:
    ports: ['${SETRACKER_PORT:?Set it in deploy/.env}:${SETRACKER_PORT}']
