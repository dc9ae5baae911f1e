# Two nodes over PostgreSQL, behind a proxy that provides TLS. See docs/server.md.
name: ca-planner

services:
  proxy:
    image: caddy:2
    restart: unless-stopped
    ports: ["80:80", "443:443"]
    environment:
      CA_PLANNER_HOST: ${CA_PLANNER_HOST:?the name or IP address that devices use}
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    networks: [front]
    depends_on: [server]

  server:
    build: ..
    restart: unless-stopped
    command: [serve, --host, 0.0.0.0, --tls-proxy, 172.29.57.0/24]
    environment:
      DATABASE_URL: postgres://planner@database/planner
      PGPASSWORD: ${POSTGRES_PASSWORD:?a long random password}
    volumes:
      - files:/data
    networks: [front, back]
    deploy:
      replicas: 2
    # Requests under way get 10 seconds.
    stop_grace_period: 15s
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:15
    restart: unless-stopped
    environment:
      POSTGRES_USER: planner
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?a long random password}
    volumes:
      - database:/var/lib/postgresql/data
    networks: [back]
    healthcheck:
      # Over TCP, since the server that only sets up the database listens on a socket file alone.
      test: [CMD, pg_isready, --host, 127.0.0.1, --username, planner]
      interval: 5s
      retries: 20

networks:
  front:
    ipam:
      config:
        - subnet: 172.29.57.0/24
  back:
    internal: true

volumes:
  certificates:
  files:
  database:
