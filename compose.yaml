# One server on the embedded database. Put settings in .env; see docs/operations.md.
services:
  signage:
    build: .
    init: true
    restart: unless-stopped
    stop_grace_period: 30s
    ports:
      - '${PUBLISH:-8080}:8080'
    env_file: .env
    environment:
      # A container cannot work out the address that phones and TVs reach it by.
      PUBLIC_URL: ${PUBLIC_URL:?Set PUBLIC_URL in .env, such as http://192.168.1.20:8080}
      # The port and volume here depend on these, so .env must not change them.
      HOST: ''
      PORT: 8080
      DATA_DIR: /data
    volumes:
      - data:/data
      - backups:/backups
    ulimits:
      nofile: 65536

volumes:
  data:
  backups:
