# From the repository's root: docker build -f apps/relay/Dockerfile -t lailo-relay .

# The full image has the compiler that better-sqlite3 needs where it has no prebuilt binary.
FROM node:22-bookworm AS build
WORKDIR /app
COPY package.json package-lock.json ./
COPY apps/relay/package.json apps/relay/
COPY packages/contract/package.json packages/contract/
COPY packages/network/package.json packages/network/
COPY packages/planner/package.json packages/planner/
COPY packages/tdx/package.json packages/tdx/
COPY packages/transit/package.json packages/transit/
RUN npm ci --workspace apps/relay
COPY . .
RUN npm run build --workspace apps/relay && npm prune --omit=dev --workspace apps/relay

FROM node:22-bookworm-slim
ENV NODE_ENV=production PORT=3000 BUNDLE_PATH=/data/network.db
COPY --from=build /app /app
WORKDIR /app/apps/relay
USER node
EXPOSE 3000
HEALTHCHECK --start-period=30s CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
# The flags of `npm start`, without npm between the relay and its signals.
CMD ["node", "--heap-growing-percent=10", "--max-semi-space-size=4", \
  "--no-allocation-site-pretenuring", "--v8-pool-size=2", "--expose-gc", "dist/server/main.js"]
