name: lailo

services:
  relay:
    build:
      context: .
      dockerfile: apps/relay/Dockerfile
    init: true
    restart: unless-stopped
    env_file: .env
    environment:
      PORT: 3000
      BUNDLE_PATH: /data/network.db
      DATABASE_URL: postgres://lailo@postgres/lailo
      # Apart from the URL, so that it needs no escaping.
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    ports:
      # For a proxy on the same machine, which adds TLS.
      - 127.0.0.1:${PORT:-3000}:3000
    volumes:
      - type: bind
        source: ./apps/mobile/assets/network.db
        target: /data/network.db
        read_only: true
      - ./keys:/keys:ro
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: lailo
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    ports:
      # For `npm run data:addresses`.
      - 127.0.0.1:5433:5432
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=lailo]
      interval: 5s
      retries: 12

volumes:
  database:
