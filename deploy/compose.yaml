# Put DOMAIN=shop.example, and any other settings, in deploy/.env. Then: docker compose up -d --build
name: phone-retail

services:
  server:
    build:
      context: ..
      dockerfile: deploy/Dockerfile
    env_file: .env
    environment:
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in deploy/.env}
      # Docker's private ranges. No port is published, so only Caddy can reach the server.
      TRUST_PROXY: 172.16.0.0/12,192.168.0.0/16,10.0.0.0/8
    volumes:
      - data:/data
    init: true
    shm_size: 256mb
    # Time to finish requests and take a last backup.
    stop_grace_period: 2m
    restart: unless-stopped
    logging: &rotated
      driver: local

  caddy:
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN}
      SERVER: server:3000
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data
    restart: unless-stopped
    logging: *rotated

volumes:
  data:
  certificates:
