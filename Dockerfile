FROM node:24-trixie AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp
WORKDIR /service
RUN npm init -y && npm pkg set --json allowScripts.better-sqlite3=true && npm install /tmp/storm-radar-alert-*.tgz

FROM node:24-trixie-slim
# pg_dump and pg_restore, for the backup and restore commands.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
COPY --from=build /service /service
RUN mkdir /data && chown node /data
USER node
ENV PATH=/service/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data NODE_ENV=production
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/live').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["storm-radar-alert"]
CMD ["start"]
