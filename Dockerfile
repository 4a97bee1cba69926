FROM node:24-trixie AS build
WORKDIR /service
COPY . .
# The first install builds dist/. The second leaves only the server's packages, at the lockfile's versions.
RUN npm ci && STORM_GETTING_READY=1 npm ci --omit=dev --workspaces=false

FROM node:24-trixie-slim
# pg_dump and pg_restore, for the backup and restore commands.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client && rm -rf /var/lib/apt/lists/*
COPY --from=build /service/package.json /service/
COPY --from=build /service/node_modules /service/node_modules
COPY --from=build /service/dist /service/dist
RUN ln -s /service/dist/cli.js /usr/local/bin/storm-radar-alert && mkdir /data /backups && chown node /data /backups
USER node
ENV HOST=0.0.0.0 DATA_DIR=/data NODE_ENV=production
VOLUME /data
EXPOSE 8080
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:8080/live').then((reply) => process.exit(reply.ok ? 0 : 1))"]
ENTRYPOINT ["storm-radar-alert"]
CMD ["start"]
