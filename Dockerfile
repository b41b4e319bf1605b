# The server, with the player and the app's web build. See docs/operations.md.
FROM node:24-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN node scripts/build.js && npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates ffmpeg fonts-dejavu-core \
  && rm -rf /var/lib/apt/lists/*
RUN --mount=from=build,source=/tmp,target=/package \
  npm install --global --ignore-scripts /package/*.tgz \
  && npm cache clean --force \
  && install -d -o node -g node /data /backups

USER node
ENV NODE_ENV=production DATA_DIR=/data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=2m \
  CMD node -e "fetch('http://127.0.0.1:' + (process.env.PORT || 8080) + '/health').then((r) => process.exit(r.ok ? 0 : 1))"
CMD ["signage", "serve"]
