FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
RUN --mount=from=build,source=/tmp,target=/built \
    npm install --global /built/ca-planner-*.tgz \
    && npm cache clean --force \
    && install -d -o node -g node -m 700 /data
USER node
ENV CA_PLANNER_DATA=/data
VOLUME /data
EXPOSE 4857
ENTRYPOINT ["ca-planner"]
# It refuses to start like this: add --tls-proxy, or --tls-cert and --tls-key.
CMD ["serve", "--host", "0.0.0.0"]
