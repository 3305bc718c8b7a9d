# From the root of a checkout: docker build -f deploy/Dockerfile -t phone-retail .
FROM node:24-bookworm-slim AS build
WORKDIR /src
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-bookworm-slim
# Data opens only with the major version that created it, so that is named.
RUN apt-get update \
  && apt-get install -y --no-install-recommends ca-certificates postgresql-15 \
  && rm -rf /var/lib/apt/lists/*
COPY --from=build /tmp/phone-retail-*.tgz /tmp/
RUN npm install --global /tmp/phone-retail-*.tgz \
  && rm -rf /tmp/phone-retail-*.tgz /root/.npm \
  && install -d -o node -g node -m 700 /data

USER node
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
HEALTHCHECK --start-period=2m CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/health').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["phone-retail"]
CMD ["start"]
