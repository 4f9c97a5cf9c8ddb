FROM node:20-bookworm AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack && npm install --prefix /app ./3d-storyboard-*.tgz

FROM node:20-bookworm-slim
COPY --from=build /app /app
RUN install -d -o node /data
USER node
ENV DATA_DIR=/data PORT=3000
VOLUME /data
EXPOSE 3000
CMD ["/app/node_modules/.bin/storyboard"]
