# The steps of docs/deploy.md. This file has never been built.
FROM node:22-slim AS build
WORKDIR /checkout
COPY . .
RUN npm ci && npm run build:server
RUN mv dist/server /server
WORKDIR /server
RUN npm ci

FROM node:22-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8787
WORKDIR /server
COPY --from=build /server .
USER node
EXPOSE 8787
HEALTHCHECK --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then((reply) => process.exit(reply.ok ? 0 : 1))"]
CMD ["node", "."]
