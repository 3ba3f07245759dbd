# Build from the repository's root: docker build --file deploy/Dockerfile .
FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY . .
# Without --legacy-peer-deps, drizzle-orm's optional peer expo-sqlite adds all of Expo, about 600 MB.
RUN npm ci --omit=dev --legacy-peer-deps --workspace @family-safety/server \
  && npm run build \
  && rm --recursive apps/mobile apps/server/src bench dev e2e packages

FROM node:24-bookworm-slim
# ffmpeg converts the voice messages of SeTracker watches. Its AMR encoder is in libavcodec-extra.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends ffmpeg libavcodec-extra \
  && rm --recursive /var/lib/apt/lists/* \
  && install --directory --owner node --group node --mode 700 /data/media
WORKDIR /app
COPY --from=build /app .
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000 MEDIA_DIRECTORY=/data/media
USER node
EXPOSE 3000
HEALTHCHECK --interval=10s --start-period=60s \
  CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/readiness`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "--heap-growing-percent=40", "--no-allocation-site-pretenuring", "--max-semi-space-size=8", "--v8-pool-size=1", "apps/server/dist/main.js"]
