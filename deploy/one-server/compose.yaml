# One server on SQLite, behind Caddy with automatic TLS. Copy .env.example to .env first.
x-service: &service
  restart: unless-stopped
  # Docker's usual logs grow without end. These rotate.
  logging: { driver: local }

name: storm-radar-alert

services:
  server:
    <<: *service
    build: ../..
    image: storm-radar-alert
    init: true
    # Time for the pushes in flight to be answered, or they would be sent again.
    stop_grace_period: 40s
    env_file: .env
    environment:
      BACKUP_DIR: /backups
      TRUST_PROXY: uniquelocal
    volumes:
      - data:/data
      - backups:/backups
      - ./secrets:/secrets:ro

  proxy:
    <<: *service
    image: caddy:2
    ports: ['80:80', '443:443', '443:443/udp']
    environment:
      PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
      SERVER_ADDRESS: server:8080
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

volumes:
  data:
  backups:
  certificates:
