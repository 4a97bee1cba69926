# Three servers on PostgreSQL behind a caching proxy with TLS. docs/deploying.md has the steps.
# Docker's usual logs grow without end. These rotate.
x-service: &service
  restart: unless-stopped
  logging: { driver: local }

x-server: &server
  <<: *service
  build: .
  image: storm-radar-alert
  init: true
  # Time for the batches in flight to be answered, or they would be sent again.
  stop_grace_period: 40s
  mem_limit: 2g
  env_file: .env
  environment:
    DATABASE_URL: postgres://storm:${POSTGRES_PASSWORD:?set it in .env}@database/storm
    PUBLIC_URL: ${PUBLIC_URL:?set it in .env}
    TRUST_PROXY: uniquelocal
  volumes:
    - ./deploy/secrets:/secrets:ro
    - ./deploy/backups:/backups
  depends_on:
    database: { condition: service_healthy }

services:
  server-1: *server
  server-2: *server
  server-3: *server

  database:
    <<: *service
    image: postgres:17
    # Its own log would quote a failed statement's values, which can be places and tokens.
    command: >-
      postgres -c shared_buffers=1GB -c max_connections=300
      -c log_error_verbosity=terse -c log_min_error_statement=panic
    shm_size: 512m
    environment:
      POSTGRES_USER: storm
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U storm
      interval: 5s

  proxy:
    <<: *service
    image: nginx:stable
    ports: ['80:80', '443:443']
    environment:
      NGINX_ENVSUBST_OUTPUT_DIR: /etc/nginx
      WORKERS: auto
      HTTP_LISTEN: '80'
      HTTPS_LISTEN: '443'
      SERVERS: >-
        server server-1:8080 max_fails=0;
        server server-2:8080 max_fails=0;
        server server-3:8080 max_fails=0;
      CERTIFICATES: /certificates
      CACHE: /cache
      ACCESS_LOG: /dev/stdout
    volumes:
      - ./deploy/nginx.conf.template:/etc/nginx/templates/nginx.conf.template:ro
      - ./deploy/certificates:/certificates:ro
    # Cache files name the address that they answer, coordinates included, so they never touch a disk.
    tmpfs: /cache:size=1200m
    # nginx looks the servers' names up once, so it restarts when they are replaced.
    depends_on:
      server-1: &followed { condition: service_started, restart: true }
      server-2: *followed
      server-3: *followed

volumes:
  database:
