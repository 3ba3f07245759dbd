# The whole product on one Linux host. The settings are in deploy/.env; see docs/deployment.md.
name: family-safety

x-service-defaults: &service-defaults
  restart: unless-stopped
  # Unlike the default driver, `local` rotates the logs.
  logging:
    driver: local

services:
  postgres:
    <<: *service-defaults
    image: postgres:17
    environment:
      POSTGRES_USER: family_safety
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in deploy/.env}
    shm_size: 256mb
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      # Over TCP, because the temporary server of the first start listens only on the Unix socket.
      test: [CMD, pg_isready, --host=127.0.0.1, --username=family_safety]
      interval: 5s
      start_period: 60s

  server:
    <<: *service-defaults
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      DATABASE_URL: postgres://family_safety:${POSTGRES_PASSWORD}@postgres:5432/family_safety
      HOST: 0.0.0.0
      PORT: 3000
      MEDIA_DIRECTORY: /data/media
      # Neither PORT nor METRICS_PORT is published, so only this host and its containers reach them.
      METRICS_HOST: 0.0.0.0
      TRUSTED_PROXIES: uniquelocal
    volumes:
      - media:/data/media
    depends_on:
      postgres:
        condition: service_healthy
    init: true
    cap_drop: [ALL]
    stop_grace_period: 30s
    ulimits:
      nofile: 262144

  caddy:
    <<: *service-defaults
    image: caddy:2
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?Set it in deploy/.env}
    # Caddy would serve only the path of its site address, which for a trailing slash is `/`.
    command:
      - sh
      - -c
      - |
        export PUBLIC_URL="$${PUBLIC_URL%/}"
        case "$$PUBLIC_URL" in
          https://*/*) echo "Invalid PUBLIC_URL: expected no path, received $$PUBLIC_URL" >&2; exit 1 ;;
        esac
        exec caddy run --config /etc/caddy/Caddyfile
    ports: ['80:80', '443:443']
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - caddy:/data
    ulimits:
      nofile: 262144

  coturn:
    <<: *service-defaults
    image: coturn/coturn:4.6
    # The relay needs the clients' real addresses and a range of 200 UDP ports.
    network_mode: host
    command:
      - --log-file=stdout
      - --static-auth-secret=${TURN_SECRET:?Set it in deploy/.env}
    volumes:
      - ./turnserver.conf:/etc/coturn/turnserver.conf:ro

volumes:
  postgres:
  media:
  caddy:
