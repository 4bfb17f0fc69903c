# Build from this directory: docker build --tag keepdear-server apps/server
FROM rust:1.95-slim-trixie AS build
WORKDIR /source
COPY . .
ENV SQLX_OFFLINE=true
RUN --mount=type=cache,target=/usr/local/cargo/registry \
    --mount=type=cache,target=/source/target \
    cargo build --release --locked --bin keepdear-server \
    && cp target/release/keepdear-server /usr/local/bin/ \
    && mkdir /photos

# Provides glibc and the CA certificates, and has no shell.
FROM gcr.io/distroless/cc-debian13:nonroot
COPY --from=build /usr/local/bin/keepdear-server /usr/local/bin/
# A volume mounted here for STORAGE_URL=file:///var/lib/keepdear inherits this owner.
COPY --from=build --chown=nonroot:nonroot /photos /var/lib/keepdear
ENV BIND_ADDRESS=0.0.0.0:8080
# Otherwise glibc keeps the freed buffers of photos and exports, once for each thread.
ENV MALLOC_MMAP_THRESHOLD_=131072 MALLOC_ARENA_MAX=4
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/keepdear-server"]
