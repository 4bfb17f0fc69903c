//! Tests of the HTTP API and the socket against a real server and PostgreSQL.

// Clippy's `allow-unwrap-in-tests` does not cover the helper functions of an integration test.
#![allow(clippy::unwrap_used)]

mod harness;

mod access;
mod account;
mod apple;
mod auth;
mod billing;
mod chat;
mod cleanup;
mod couple;
mod guest;
mod photos;
mod process;
mod product_extractions;
mod production;
mod resources;
mod security_headers;
mod share_tokens;
mod socket;
mod sync;
mod validation;
mod visibility;
